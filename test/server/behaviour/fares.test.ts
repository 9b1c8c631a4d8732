import { DAY_MS } from "@/constants/time";
import { createAcceptedBooking, requestBooking } from "@/dev/seed/bookings";
import { addVehicle, decidePendingVersions } from "@/dev/seed/listings";
import { getOutcome } from "../support/outcomes";
import {
  createEdit,
  decideLatestVersion,
  PLATE,
  renewDocument,
  REVOCATION,
  setRanges,
  setUpBookableVehicle,
  setUpPartner,
} from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";

const ONE_WAY = { type: "one_way", perKmRate: 14, minKm: 130 };

describe("saveOffer", () => {
  let server, partner, vehicleId;

  beforeAll(async () => {
    ({ server, partner } = await setUpPartner());
    vehicleId = await addVehicle(server, partner, { regNumber: PLATE });
    await setRanges(server);
  });

  function saveOneWay(overrides, id = vehicleId) {
    return partner.call("saveOffer", { vehicleId: id, rates: { ...ONE_WAY, ...overrides } });
  }

  test("saves fares before verification, switched off, with extraKmRate as perKmRate", async () => {
    await saveOneWay({ perKmRate: "₹ 12.50" });
    expect(await server.getRecord("serviceOffers", `${vehicleId}_one_way`)).toMatchObject({
      perKmRate: 12.5,
      extraKmRate: 12.5,
      enabled: false,
    });
  });

  test.each([
    [{ perKmRate: 10 }, "ok"],
    [{ perKmRate: 16 }, "ok"],
    [{ perKmRate: 9.99 }, "fare_out_of_range"],
    [{ extraKmRate: 16.01 }, "fare_out_of_range"],
    [{ minKm: 201 }, "fare_out_of_range"],
    [{ perKmRate: 12.345 }, "invalid_input"],
    [{ perKmRate: -12 }, "invalid_input"],
  ])("%j gives %s", async (overrides, expected) => {
    expect(await getOutcome(saveOneWay(overrides))).toBe(expected);
  });

  test("names the range that a fare is outside", async () => {
    await expect(saveOneWay({ perKmRate: 20 })).rejects.toMatchObject({
      params: { field: "perKmRate", min: 10, max: 16 },
    });
  });

  test("reports a category that has no range", async () => {
    const busId = await addVehicle(server, partner, { regNumber: "KA01AB0002", category: "bus" });
    expect(await getOutcome(saveOneWay({}, busId))).toBe("range_missing");
  });

  test.each([{ min: 17 }, { field: "packageFare" }])(
    "setMarketRanges refuses %j",
    async (overrides) => {
      const range = {
        category: "sedan",
        type: "one_way",
        field: "perKmRate",
        min: 10,
        max: 16,
        ...overrides,
      };
      expect(await getOutcome(server.callAsStaff("setMarketRanges", { ranges: [range] }))).toBe(
        "invalid_input",
      );
    },
  );
});

describe("a bookable vehicle", () => {
  let server, partner, vehicleId, getVehicle;

  shareScenario(async () => {
    ({ server, partner, vehicleId, getVehicle } = await setUpBookableVehicle());
    return server;
  });

  async function findVehicles(overrides) {
    const plan = {
      service: "one_way",
      startAt: server.getNow() + DAY_MS,
      quotedKm: 150,
      ...overrides,
    };
    return (await server.callAsStaff("findBookableVehicles", plan)).items;
  }

  test("is found with its photos and a quote at its latest fares", async () => {
    await partner.call("saveOffer", { vehicleId, rates: { ...ONE_WAY, perKmRate: 15 } });
    const { photoKeys } = await getVehicle();
    expect(await findVehicles({ category: "sedan", state: "KA" })).toMatchObject([
      { id: vehicleId, photoKeys, quotedFare: 2250 },
    ]);
  });

  test("is not found in another category or state, or while it is booked", async () => {
    expect(await findVehicles({ category: "suv" })).toEqual([]);
    expect(await findVehicles({ state: "TN" })).toEqual([]);
    await createAcceptedBooking(server, partner, vehicleId, { startAt: server.getNow() + DAY_MS });
    expect(await findVehicles()).toEqual([]);
  });

  test("gets no request for a service that is off", async () => {
    await server.mergeRecord("serviceOffers", `${vehicleId}_one_way`, { enabled: false });
    expect(await findVehicles()).toEqual([]);
    expect(await getOutcome(requestBooking(server, vehicleId))).toBe("service_off");
  });

  test("is hidden while suspended, and returns with its offers unchanged", async () => {
    await decideLatestVersion(server, vehicleId, "permit", REVOCATION);
    expect(await findVehicles()).toEqual([]);
    expect(await getOutcome(requestBooking(server, vehicleId))).toBe("vehicle_not_verified");
    await renewDocument(server, partner, vehicleId, "permit");
    expect(await findVehicles()).toMatchObject([{ quotedFare: 2100 }]);
  });

  test("keeps only the fares that fit its new category's ranges", async () => {
    await setRanges(server, "muv");
    await partner.call(
      "saveVehicle",
      createEdit(await getVehicle(), { details: { category: "muv" } }),
    );
    await decidePendingVersions(server, partner, vehicleId);
    // ₹14 a km is below the one-way range of an MUV.
    expect(await server.listRecords("serviceOffers")).toMatchObject([
      { type: "hourly", category: "muv", enabled: true },
      { type: "round_trip", category: "muv", enabled: true },
    ]);
    expect(await server.listRecords("notifications", { code: "fares_removed" })).toHaveLength(1);
  });
});
