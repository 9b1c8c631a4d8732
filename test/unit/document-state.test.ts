import { addDays, getTimeInIndia } from "@/domain/calendar";
import { getDocumentState } from "@/domain/document-state";
import { listUrgentDocuments } from "@/domain/owned-documents";
import { isTripUncovered } from "@/domain/trip-coverage";
import { getVehicleOutlook } from "@/domain/vehicle-outlook";
import { TODAY } from "./support/properties";

const MISSING = { periods: [], latest: null };

function getDay(offset) {
  return offset === null ? null : addDays(TODAY, offset);
}

/** Each version is `[status, first day, last day]`, with days as offsets from today. */
function createSummary(...entries) {
  const versions = entries.map(([status, from, to]) => ({
    status,
    validFrom: getDay(from),
    expiryDate: getDay(to),
  }));
  return {
    periods: versions.filter(({ status }) => status === "approved"),
    latest: versions.at(-1),
  };
}

function getState(...entries) {
  return getDocumentState("insurance", createSummary(...entries), TODAY);
}

const VALID = createSummary(["approved", null, 300]);

function createVehicle(documents = {}, fields = {}) {
  return {
    id: "vehicle",
    regNumber: "KA01AB0023",
    holdsPlate: true,
    isPartnerVerified: true,
    documents: { rc: VALID, insurance: VALID, fitness: VALID, permit: VALID, ...documents },
    ...fields,
  };
}

function createOwner(documents) {
  return { documents: { aadhaar: VALID, licence: VALID, pan: VALID, gst: MISSING, ...documents } };
}

describe("a version in review", () => {
  test("that starts the next day needs no action", () => {
    const state = getState(["approved", null, 4], ["under_review", 5, 369]);
    expect(state).toMatchObject({
      renewalStatus: "under_review",
      renewalStartsOn: null,
      action: null,
    });
  });

  test("that starts a day late shows the gap and keeps the action", () => {
    const state = getState(["approved", null, 4], ["under_review", 6, 370]);
    expect(state).toMatchObject({ renewalStartsOn: getDay(6), action: "renew" });
  });

  test("that has itself expired is no renewal", () => {
    const state = getState(["approved", null, -1], ["under_review", null, -1]);
    expect(state).toMatchObject({ renewalStatus: "copy_under_review", action: "renew" });
  });

  test("with the same last day is no renewal", () => {
    const state = getState(["approved", null, 4], ["under_review", null, 4]);
    expect(state).toMatchObject({ renewalStatus: "copy_under_review", action: "renew" });
  });
});

describe("a rejected version", () => {
  test("of an early renewal must be sent again", () => {
    expect(getState(["approved", null, 45], ["rejected", 46, 410]).action).toBe("resubmit");
  });

  test("that would add no day needs no action", () => {
    expect(getState(["approved", null, 45], ["rejected", null, 45]).action).toBeNull();
  });
});

describe("isTripUncovered", () => {
  const createTrip = (offset) => ({
    startAt: getTimeInIndia(getDay(offset), 20),
    windowEndAt: getTimeInIndia(getDay(offset), 24),
  });

  test.each([
    [4, false],
    [5, true],
    [9, true],
    [10, false],
  ])("with a gap on days 5 to 9, day %d is %s", (offset, expected) => {
    const state = getState(["approved", null, 4], ["approved", 10, 370]);
    expect(isTripUncovered(state, createTrip(offset))).toBe(expected);
  });

  test("a revoked document covers no trip", () => {
    expect(isTripUncovered(getState(["revoked", null, 300]), createTrip(1))).toBe(true);
  });
});

describe("getVehicleOutlook", () => {
  const owner = createOwner({ licence: createSummary(["approved", null, -1]) });

  test.each([
    ["solo", false],
    ["fleet", true],
  ])("with the owner's licence lapsed, isBookable for %s is %s", (type, expected) => {
    expect(getVehicleOutlook(createVehicle(), owner, type, TODAY).isBookable).toBe(expected);
  });

  test("an unverified partner is sent to their missing document", () => {
    const vehicle = createVehicle({}, { isPartnerVerified: false });
    const { nextDocument } = getVehicleOutlook(
      vehicle,
      createOwner({ aadhaar: MISSING }),
      "fleet",
      TODAY,
    );
    expect(nextDocument).toMatchObject({ kind: "aadhaar", action: "submit" });
  });

  test("an approved policy that starts later names the day on which bookings start", () => {
    const vehicle = createVehicle({ insurance: createSummary(["approved", 2, 366]) });
    expect(getVehicleOutlook(vehicle, null, "fleet", TODAY).bookableFrom).toBe(getDay(2));
  });
});

test("a vehicle without documents takes one row, after an expiring document", () => {
  const draft = createVehicle(
    { rc: MISSING, insurance: MISSING, fitness: MISSING, permit: MISSING },
    { id: "draft" },
  );
  const expiring = createVehicle({ permit: createSummary(["approved", null, 1]) });
  expect(
    listUrgentDocuments([draft, expiring], [], TODAY).map(({ state }) => state.status),
  ).toEqual(["expiring", "missing"]);
});
