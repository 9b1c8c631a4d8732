import { HOUR_MS } from "@/constants/time";
import { dayInIndia } from "@/domain/calendar";
import { sendDocument } from "@/dev/seed/listings";
import { renewDocument, setUpVerifiedPartner, setUpVerifiedVehicle } from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";
import { START_TIME } from "../support/test-server";

/** 40 days after the start of each test, so the warnings fall on days 10 and 33. */
const ENDS_APRIL_10 = { printedExpiryDate: "2027-04-10" };

async function listLaterNotifications(server) {
  const notifications = await server.listRecords("notifications");
  return notifications.filter(({ at }) => at > START_TIME);
}

async function listHistory(server) {
  return (await listLaterNotifications(server))
    .map(({ at, code }) => `${dayInIndia(at)} ${code}`)
    .sort();
}

async function runMidnightJob(server, daysFromToday) {
  server.setClock(daysFromToday, 0);
  await server.runJob("expireDocuments");
}

/** Runs the digest job at 09:00 today, and returns every digest sent so far. */
async function runDigestJob(server) {
  server.setClock(0, 9);
  await server.runJob("sendDigests");
  return (await listLaterNotifications(server)).filter(({ code }) => code.endsWith("_digest"));
}

describe("insurance that ends on 10 April", () => {
  let server, partner, vehicleId;

  shareScenario(async () => {
    ({ server, partner, vehicleId } = await setUpVerifiedVehicle({
      documents: { insurance: ENDS_APRIL_10 },
    }));
    return server;
  });

  test("gets each notice once, on its day", async () => {
    for (let day = 1; day <= 43; day++) await runMidnightJob(server, 1);
    expect(await listHistory(server)).toEqual([
      "2027-03-11 early_warning",
      "2027-04-03 final_warning",
      "2027-04-11 document_expired",
      "2027-04-11 vehicle_suspended",
    ]);
  });

  test("gets only the nearest warning after missed runs", async () => {
    await runMidnightJob(server, 35);
    expect(await listHistory(server)).toEqual(["2027-04-05 final_warning"]);
  });

  test("gets no warning after an approved renewal", async () => {
    await renewDocument(server, partner, vehicleId, "insurance", { validFrom: "2027-04-11" });
    for (const dayCount of [10, 23, 8]) await runMidnightJob(server, dayCount);
    expect(await listHistory(server)).toEqual([]);
  });

  test("is still warned of while its renewal waits", async () => {
    await sendDocument(server, partner, vehicleId, "insurance");
    await runMidnightJob(server, 33);
    expect(await listHistory(server)).toEqual(["2027-04-03 final_warning"]);
  });

  test("has its digest held until 09:00", async () => {
    await runMidnightJob(server, 10);
    server.advanceClock(9 * HOUR_MS - 1);
    await server.runJob("sendDigests");
    expect(await listLaterNotifications(server)).toMatchObject([
      { code: "early_warning", isAlert: false },
    ]);
    expect(await runDigestJob(server)).toMatchObject([{ code: "early_digest", isAlert: true }]);
  });

  test("sends an SMS at 7 days and none at 30", async () => {
    for (const dayCount of [10, 23]) {
      await runMidnightJob(server, dayCount);
      await runDigestJob(server);
      await server.runJob("retrySms");
    }
    expect(server.sentSms).toEqual([
      {
        phone: partner.phone,
        template: "final_warning",
        language: "en",
        variables: ["KA 01 AB 1234", "Insurance", "10 Apr 2027", "1"],
      },
    ]);
  });

  test("sends the suspension's alert and SMS at midnight", async () => {
    await runMidnightJob(server, 41);
    expect(await server.listNotifications(partner, "vehicle_suspended")).toMatchObject([
      { isAlert: true },
    ]);
    expect(await server.flushSms("suspension")).toMatchObject([{ variables: ["KA 01 AB 1234"] }]);
  });

  test("gets no digest if its renewal is approved between midnight and 09:00", async () => {
    await runMidnightJob(server, 33);
    await renewDocument(server, partner, vehicleId, "insurance");
    expect(await runDigestJob(server)).toEqual([]);
    expect(await server.listRecords("digests")).toEqual([]);
  });

  test("gets no digest if its vehicle is deleted before 09:00", async () => {
    await runMidnightJob(server, 33);
    await partner.call("deleteVehicle", { vehicleId });
    expect(await runDigestJob(server)).toEqual([]);
  });

  test("counts once when both of its warnings wait for one digest", async () => {
    await server.advanceDays(32);
    await runMidnightJob(server, 1);
    expect(await runDigestJob(server)).toMatchObject([
      { params: { warningCount: 1, finalWarningCount: 1 } },
    ]);
  });
});

test("a partner's warnings share one digest", async () => {
  const { server } = await setUpVerifiedVehicle({
    licenceDays: 63,
    documents: { insurance: ENDS_APRIL_10, permit: ENDS_APRIL_10 },
  });
  await runMidnightJob(server, 33);
  expect(await runDigestJob(server)).toMatchObject([
    { code: "final_digest", params: { warningCount: 3, finalWarningCount: 2 } },
  ]);
  expect(await server.flushSms("final_warning")).toHaveLength(1);
});

test("a licence gets both warnings and an SMS when it lapses", async () => {
  const { server } = await setUpVerifiedPartner({ licenceDays: 40 });
  for (const dayCount of [10, 23, 8]) await runMidnightJob(server, dayCount);
  expect(await listHistory(server)).toEqual([
    "2027-03-11 early_warning",
    "2027-04-03 final_warning",
    "2027-04-11 licence_expired",
  ]);
  expect(await server.flushSms("licence_expired")).toMatchObject([{ variables: ["Sample Owner"] }]);
});
