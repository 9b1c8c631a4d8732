import { addVehicle, addVerifiedVehicle, sendDocument, uploadPage } from "@/dev/seed/listings";
import { createPlate } from "../../support/identifiers";
import { createList, getOutcome } from "../support/outcomes";
import {
  APPROVAL,
  decideDocument,
  getLatestVersion,
  REJECTION,
  REVOCATION,
  setUpVerifiedPartner,
} from "../support/scenarios";
import { START_TIME } from "../support/test-server";

let server, partner, vehicleId;

beforeAll(async () => {
  ({ server, partner } = await setUpVerifiedPartner());
  vehicleId = await addVerifiedVehicle(server, partner, { regNumber: "ka 1 ab 23" });
});

function sendVersion(kind, overrides) {
  return sendDocument(server, partner, vehicleId, kind, overrides);
}

function getVersion(documentId) {
  return server.getRecord("documents", documentId);
}

describe("submitDocument", () => {
  test("supersedes a waiting version and keeps the approved one", async () => {
    const approved = await getLatestVersion(server, vehicleId, "insurance");
    const ids = [approved.id, await sendVersion("insurance"), await sendVersion("insurance")];
    const versions = await Promise.all(ids.map(getVersion));
    expect(versions.map(({ status }) => status)).toEqual([
      "approved",
      "superseded",
      "under_review",
    ]);
  });

  test("stores 6 pages in order, the first as fileKey", async () => {
    const pageKeys = await Promise.all(createList(6, () => uploadPage(partner)));
    expect(await getVersion(await sendVersion("permit", { pageKeys }))).toMatchObject({
      pageKeys,
      fileKey: pageKeys[0],
    });
  });

  test("refuses an expired document, naming the date", async () => {
    await expect(sendVersion("permit", { printedExpiryDate: "2027-02-28" })).rejects.toMatchObject({
      code: "document_expired",
      params: { kind: "permit", date: "2027-02-28" },
    });
  });

  test.each([
    [
      "a document on its last day",
      "fitness",
      { printedExpiryDate: "2027-03-01" },
      { expiryDate: "2027-03-01" },
    ],
    ["the plate as an RC's number", "rc", { number: "other" }, { number: "KA01AB0023" }],
    ["a fitness certificate with no number", "fitness", { number: "" }, { number: "" }],
    [
      "the earlier of a permit's two dates",
      "permit",
      { authorisationExpiryDate: "2027-06-30" },
      { expiryDate: "2027-06-30" },
    ],
    [
      "a permit that may not allow hire",
      "permit",
      { permitKind: "private_service" },
      { status: "under_review" },
    ],
  ])("stores %s", async (_, kind, overrides, expected) => {
    expect(await getVersion(await sendVersion(kind, overrides))).toMatchObject(expected);
  });

  test.each([
    ["no pages", { pageKeys: [] }],
    ["7 pages", { pageKeys: createList(7, (index) => `${index}.jpg`) }],
    ["a PDF beside a page", { pageKeys: ["a.pdf", "b.jpg"] }],
    ["no number", { number: " " }],
    ["a number of 121 characters", { number: "1".repeat(121) }],
    ["no expiry date", { printedExpiryDate: null }],
    ["a date that does not exist", { printedExpiryDate: "2028-02-30" }],
    ["a start after the expiry", { validFrom: "2030-01-01" }],
    ["another kind's validity basis", { validityBasis: "as_per_fitness" }],
  ])("refuses insurance with %s", async (_, overrides) => {
    expect(await getOutcome(sendVersion("insurance", overrides))).toBe("invalid_input");
  });

  test("refuses the 101st version of a document", async () => {
    const ownerId = await addVehicle(server, partner, { regNumber: createPlate() });
    const version = await getLatestVersion(server, ownerId, "permit");
    const copies = createList(99, (index) => [
      `documents/copy-${index}`,
      { ...version, id: `copy-${index}`, status: "superseded" },
    ]);
    await server.importRecords(Object.fromEntries(copies));
    expect(await getOutcome(sendDocument(server, partner, ownerId, "permit"))).toBe(
      "version_limit",
    );
  });
});

describe.each([
  ["permit", "permit_exempt"],
  ["fitness", "new_vehicle"],
])("a %s claim of %s", (kind, validityBasis) => {
  test("reuses the RC's pages", async () => {
    const { pageKeys } = await getLatestVersion(server, vehicleId, "rc");
    expect(await getVersion(await sendVersion(kind, { validityBasis }))).toMatchObject({
      pageKeys,
    });
  });

  test("needs an RC", async () => {
    const options = {
      regNumber: createPlate(),
      documents: { rc: null, [kind]: { validityBasis } },
    };
    expect(await getOutcome(addVehicle(server, partner, options))).toBe("rc_required");
  });

  test("is approved only with an end date from staff", async () => {
    const documentId = await sendVersion(kind, { validityBasis });
    expect(await getOutcome(decideDocument(server, documentId))).toBe("invalid_input");
    await decideDocument(server, documentId, { ...APPROVAL, expiryDate: "2029-01-01" });
    expect(await getVersion(documentId)).toMatchObject({
      status: "approved",
      expiryDate: "2029-01-01",
    });
  });
});

describe("decideDocument", () => {
  test("records who corrected what and when, and tells the owner", async () => {
    const documentId = await sendVersion("permit", {
      number: "P-1",
      printedExpiryDate: "2028-01-07",
    });
    await decideDocument(server, documentId, {
      ...APPROVAL,
      number: "p-7",
      expiryDate: "2028-07-01",
    });

    expect((await getVersion(documentId)).decisions).toEqual([
      {
        outcome: "approved",
        staffId: (await server.getStaff()).id,
        at: START_TIME,
        corrections: [
          { field: "number", from: "P-1", to: "P-7" },
          { field: "expiryDate", from: "2028-01-07", to: "2028-07-01" },
        ],
      },
    ]);
    expect(await server.listNotifications(partner, "document_corrected")).toContainEqual(
      expect.objectContaining({
        target: { screen: "document", ownerId: vehicleId, kind: "permit" },
      }),
    );
  });

  test("stores a rejection's code, reason and page", async () => {
    const documentId = await sendVersion("permit");
    await decideDocument(server, documentId, { ...REJECTION, pageIndex: 0 });
    expect(await getVersion(documentId)).toMatchObject({
      status: "rejected",
      rejectCode: "unreadable",
      rejectReason: "Glare.",
      rejectPageIndex: 0,
    });
  });

  test("leaves a rejected version's other pages usable", async () => {
    const [front, back, retake] = await Promise.all(createList(3, () => uploadPage(partner)));
    const rejectedId = await sendVersion("permit", { pageKeys: [front, back] });
    await decideDocument(server, rejectedId, { ...REJECTION, pageIndex: 1 });
    expect(await getOutcome(sendVersion("permit", { pageKeys: [front, retake] }))).toBe("ok");
  });

  test("does not apply a late approval to a newer upload", async () => {
    const [olderId, newerId] = [await sendVersion("permit"), await sendVersion("permit")];
    expect(await getOutcome(decideDocument(server, olderId))).toBe("document_changed");
    expect((await getVersion(newerId)).status).toBe("under_review");
  });

  test.each([
    ["a rejection after an approval", APPROVAL, REJECTION],
    ["an approval after a rejection", REJECTION, APPROVAL],
    ["a second approval with another date", APPROVAL, { ...APPROVAL, expiryDate: "2030-01-01" }],
    ["a revocation of a rejection", REJECTION, REVOCATION],
  ])("refuses %s", async (_, firstDecision, secondDecision) => {
    const documentId = await sendVersion("permit");
    await decideDocument(server, documentId, firstDecision);
    expect(await getOutcome(decideDocument(server, documentId, secondDecision))).toBe(
      "document_changed",
    );
  });

  test.each([
    ["a page that does not exist", "permit", { ...REJECTION, pageIndex: 1 }, "invalid_input"],
    [
      "a start after the expiry",
      "permit",
      { ...APPROVAL, validFrom: "2030-01-01" },
      "invalid_input",
    ],
    [
      "another plate as an RC's number",
      "rc",
      { ...APPROVAL, number: "KA01AB0024" },
      "invalid_input",
    ],
    [
      "a date that has passed",
      "permit",
      { ...APPROVAL, expiryDate: "2027-02-28" },
      "document_expired",
    ],
  ])("refuses %s", async (_, kind, decision, expected) => {
    expect(await getOutcome(decideDocument(server, await sendVersion(kind), decision))).toBe(
      expected,
    );
  });
});

describe("Aadhaar", () => {
  test("is refused with its full number", async () => {
    const call = sendDocument(server, partner, partner.id, "aadhaar", { number: "234123412346" });
    expect(await getOutcome(call)).toBe("invalid_input");
  });

  test.each([
    ["approved", (documentId) => decideDocument(server, documentId)],
    [
      "rejected",
      (documentId) => decideDocument(server, documentId, { ...REJECTION, pageIndex: 0 }),
    ],
    ["superseded", () => sendDocument(server, partner, partner.id, "aadhaar")],
  ])("has its pages erased once %s", async (status, closeVersion) => {
    const fileKey = await uploadPage(partner);
    const documentId = await sendDocument(server, partner, partner.id, "aadhaar", {
      pageKeys: [fileKey],
    });
    await closeVersion(documentId);

    expect(await getVersion(documentId)).toMatchObject({
      status,
      pageKeys: [],
      fileKey: null,
      rejectPageIndex: null,
    });
    expect(await server.getRecord("fileChunks", `${fileKey}_0`)).toBeNull();
  });
});
