import { MINUTE_MS } from "@/constants/time";
import { addVehicle, sendDocument } from "@/dev/seed/listings";
import { createPlate } from "../../support/identifiers";
import { createList, getOutcome } from "../support/outcomes";
import {
  decideDocument,
  PLATE,
  setUpPartner,
  setUpVehicle,
  setUpVerifiedVehicle,
} from "../support/scenarios";
import { TestServer } from "../support/test-server";

function listKinds({ items }) {
  return items.map(({ document }) => document.kind);
}

test("a renewal moves to the front 7 days before its coverage ends", async () => {
  const { server, partner, vehicleId } = await setUpVerifiedVehicle({
    documents: { insurance: { printedExpiryDate: "2027-03-09" } },
  });
  for (const kind of ["permit", "fitness", "insurance"]) {
    server.advanceClock(MINUTE_MS);
    await sendDocument(server, partner, vehicleId, kind);
  }
  expect(listKinds(await server.callAsStaff("listReviewQueue", {}))).toEqual([
    "permit",
    "fitness",
    "insurance",
  ]);
  await server.advanceDays(1);
  expect(listKinds(await server.callAsStaff("listReviewQueue", {}))).toEqual([
    "insurance",
    "permit",
    "fitness",
  ]);
});

test("a draft's documents enter the queue when the fourth is sent", async () => {
  const { server, partner } = await setUpPartner();
  const vehicleId = await addVehicle(server, partner, {
    regNumber: PLATE,
    documents: { permit: null },
  });
  expect(listKinds(await server.callAsStaff("listReviewQueue", {}))).toEqual([]);
  await sendDocument(server, partner, vehicleId, "permit");
  expect(listKinds(await server.callAsStaff("listReviewQueue", {}))).toEqual([
    "rc",
    "insurance",
    "fitness",
    "permit",
  ]);
});

test("pages of 20 skip nothing when the cursor's own item is decided", async () => {
  const { server, partner } = await setUpPartner();
  await Promise.all(createList(6, () => addVehicle(server, partner, { regNumber: createPlate() })));
  const firstPage = await server.callAsStaff("listReviewQueue", {});
  await decideDocument(server, firstPage.items.at(-1).document.id);
  const lastPage = await server.callAsStaff("listReviewQueue", { cursor: firstPage.nextCursor });

  expect([firstPage.items.length, lastPage.items.length, lastPage.nextCursor]).toEqual([
    20,
    4,
    null,
  ]);
  expect(
    new Set([...firstPage.items, ...lastPage.items].map(({ document }) => document.id)).size,
  ).toBe(24);
});

test.each(["text", "[1]", '[true,1,"a/b"]', '[true,1,".."]'])(
  "the cursor %s is refused",
  async (text) => {
    const cursor = Buffer.from(text).toString("base64url");
    expect(await getOutcome(new TestServer().callAsStaff("listReviewQueue", { cursor }))).toBe(
      "invalid_input",
    );
  },
);

describe("findDocuments", () => {
  let server, partner;

  beforeAll(async () => {
    ({ server, partner } = await setUpVehicle({ type: "fleet" }));
  });

  test("finds a vehicle's versions by its plate as typed", async () => {
    const result = await server.callAsStaff("findDocuments", { plate: "ka-1-ab-1234" });
    expect(listKinds(result)).toEqual(["rc", "insurance", "fitness", "permit"]);
    expect(result.items[0]).toMatchObject({ partnerName: "Sample Travels", driverName: null });
  });

  test("finds a person's versions by their number", async () => {
    const result = await server.callAsStaff("findDocuments", { phone: partner.phone });
    expect(listKinds(result)).toEqual(["aadhaar", "licence", "pan"]);
    expect(result.items[0].driverName).toBe("Sample Owner");
  });

  test.each([{ plate: "KA01ZZ0001" }, { phone: "9000000010" }])(
    "finds nothing for %j",
    async (input) => {
      expect((await server.callAsStaff("findDocuments", input)).items).toEqual([]);
    },
  );
});
