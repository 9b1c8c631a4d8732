import { addVerifiedVehicle, decidePendingVersions, sendDocument } from "@/dev/seed/listings";
import {
  APPROVAL,
  decideDocument,
  decideLatestVersion,
  getLatestVersion,
  PLATE,
  REJECTION,
  renewDocument,
  REVOCATION,
  setUpPartner,
  setUpVehicle,
  setUpVerifiedPartner,
  setUpVerifiedVehicle,
} from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";

/** Nine days after the start of each test. */
const ENDS_MARCH_10 = { printedExpiryDate: "2027-03-10" };

async function getVerification(server, partner) {
  return (await server.getRecord("partners", partner.id)).verification;
}

describe("a partner", () => {
  test.each([
    [["aadhaar", "licence", "pan"], "verified"],
    [["aadhaar", "licence", "gst"], "verified"],
    [["aadhaar", "licence"], "pending"],
    [["aadhaar", "pan", "gst"], "pending"],
    [["licence", "pan"], "pending"],
  ])("with %j approved is %s", async (kinds, expected) => {
    const { server, partner } = await setUpPartner();
    for (const kind of kinds) await renewDocument(server, partner, partner.id, kind);
    expect(await getVerification(server, partner)).toBe(expected);
  });

  test("is rejected until the rejected document is sent again", async () => {
    const { server, partner } = await setUpPartner();
    await decideDocument(
      server,
      await sendDocument(server, partner, partner.id, "licence"),
      REJECTION,
    );
    expect(await getVerification(server, partner)).toBe("rejected");
    await sendDocument(server, partner, partner.id, "licence");
    expect(await getVerification(server, partner)).toBe("pending");
  });

  test("stays verified, with their vehicles, when their licence lapses", async () => {
    const { server, partner, getVehicle } = await setUpVerifiedVehicle({ licenceDays: 1 });
    await server.advanceDays(2);
    expect(await getVerification(server, partner)).toBe("verified");
    expect((await getVehicle()).status).toBe("verified");
  });

  test("stays verified when PAN is revoked and GST is approved", async () => {
    const { server, partner } = await setUpVerifiedPartner();
    await renewDocument(server, partner, partner.id, "gst");
    await decideLatestVersion(server, partner.id, "pan", REVOCATION);
    expect(await getVerification(server, partner)).toBe("verified");
  });

  test.each(["aadhaar", "licence"])(
    "whose %s is revoked has every vehicle suspended, with one SMS",
    async (kind) => {
      const { server, partner } = await setUpVerifiedVehicle();
      await addVerifiedVehicle(server, partner, { regNumber: "KA01AB0002" });
      await decideLatestVersion(server, partner.id, kind, REVOCATION);

      expect(await server.listRecords("vehicles", { status: "suspended" })).toHaveLength(2);
      expect(await server.getRecord("partners", partner.id)).toMatchObject({
        verification: "rejected",
        isPropagationPending: false,
      });
      expect(await server.flushSms("suspension")).toHaveLength(1);
    },
  );
});

describe("a vehicle", () => {
  test("is verified by the fourth approval", async () => {
    const { server, vehicleId, getVehicle } = await setUpVehicle({
      documents: { fitness: ENDS_MARCH_10 },
    });
    for (const kind of ["rc", "insurance", "fitness"])
      await decideLatestVersion(server, vehicleId, kind, APPROVAL);
    expect(await getVehicle()).toMatchObject({ status: "under_review", validThrough: null });
    await decideLatestVersion(server, vehicleId, "permit", APPROVAL);
    expect(await getVehicle()).toMatchObject({ status: "verified", validThrough: "2027-03-10" });
  });

  test("waits for its partner's verification", async () => {
    const { server, partner } = await setUpPartner();
    const vehicleId = await addVerifiedVehicle(server, partner, { regNumber: PLATE });
    expect((await server.getRecord("vehicles", vehicleId)).status).toBe("under_review");
    for (const kind of ["aadhaar", "licence", "pan"])
      await renewDocument(server, partner, partner.id, kind);
    expect((await server.getRecord("vehicles", vehicleId)).status).toBe("verified");
  });

  test("is suspended by a revocation", async () => {
    const { server, vehicleId, getVehicle } = await setUpVerifiedVehicle();
    await decideLatestVersion(server, vehicleId, "permit", REVOCATION);
    expect(await getVehicle()).toMatchObject({ status: "suspended", urgency: "action_needed" });
  });

  test("with two lapsed documents returns only when both are renewed", async () => {
    const { server, partner, vehicleId, getVehicle } = await setUpVerifiedVehicle({
      documents: { insurance: ENDS_MARCH_10, permit: ENDS_MARCH_10 },
    });
    await server.advanceDays(10);
    await renewDocument(server, partner, vehicleId, "insurance");
    expect((await getVehicle()).status).toBe("suspended");
    await renewDocument(server, partner, vehicleId, "permit");
    expect((await getVehicle()).status).toBe("verified");
  });

  test("with an RC as per fitness returns when the fitness alone is renewed", async () => {
    const { server, partner, vehicleId, getVehicle } = await setUpVerifiedVehicle({
      documents: { rc: { validityBasis: "as_per_fitness" }, fitness: ENDS_MARCH_10 },
    });
    await server.advanceDays(10);
    expect(await server.listNotifications(partner, "document_expired")).toMatchObject([
      { params: { kind: "fitness" } },
    ]);
    await renewDocument(server, partner, vehicleId, "fitness");
    expect((await getVehicle()).status).toBe("verified");
  });
});

describe("a vehicle whose insurance ends on 10 March", () => {
  let server, partner, vehicleId, getVehicle;

  shareScenario(async () => {
    ({ server, partner, vehicleId, getVehicle } = await setUpVerifiedVehicle({
      documents: { insurance: ENDS_MARCH_10 },
    }));
    return server;
  });

  async function getStatusAt(time) {
    server.fixedNow = Date.parse(time);
    await server.runJob("expireDocuments");
    return (await getVehicle()).status;
  }

  test("is suspended at midnight in India", async () => {
    expect(await getStatusAt("2027-03-10T18:29:59.999Z")).toBe("verified");
    expect(await getStatusAt("2027-03-10T18:30:00.000Z")).toBe("suspended");
    expect((await getLatestVersion(server, vehicleId, "insurance")).status).toBe("expired");
  });

  test("is suspended by syncAccount when the job has not run", async () => {
    server.setClock(10, 0);
    await partner.call("syncAccount", {});
    expect((await getVehicle()).status).toBe("suspended");
  });

  test("stays verified beside a waiting and then a rejected renewal", async () => {
    await sendDocument(server, partner, vehicleId, "insurance");
    expect(await getVehicle()).toMatchObject({ status: "verified", urgency: "in_review" });
    await decidePendingVersions(server, partner, vehicleId, REJECTION);
    expect(await getVehicle()).toMatchObject({ status: "verified", urgency: "action_needed" });
  });

  test("is suspended while its renewal still waits", async () => {
    await sendDocument(server, partner, vehicleId, "insurance");
    expect(await getStatusAt("2027-03-11T00:00:00+05:30")).toBe("suspended");
  });

  test("is never suspended with a renewal that starts on 11 March", async () => {
    await renewDocument(server, partner, vehicleId, "insurance", { validFrom: "2027-03-11" });
    expect(await getStatusAt("2027-03-11T00:00:00+05:30")).toBe("verified");
    expect(await server.listNotifications(partner, "document_expired")).toEqual([]);
  });

  test("is suspended for the one day before a renewal that starts on 12 March", async () => {
    await renewDocument(server, partner, vehicleId, "insurance", { validFrom: "2027-03-12" });
    expect((await getVehicle()).validThrough).toBe("2027-03-10");
    expect(await getStatusAt("2027-03-11T00:00:00+05:30")).toBe("suspended");
    expect(await getStatusAt("2027-03-12T00:00:00+05:30")).toBe("verified");
  });
});
