const PHASES = ["request", "upcoming", "ongoing", "past"];

/** The arguments of each shape of query that `services/live/queries.ts` builds. */
export function createAppQuerySamples(partnerId, driverId) {
  const scopes = [{ partnerId }, { partnerId, driverId }];
  return {
    selectById: [
      ...["vehicles", "drivers", "supportTickets"].map((name) => [name, { partnerId }, "id"]),
      ...scopes.map((scope) => ["bookings", scope, "id"]),
    ],
    selectVehicles: [[partnerId], [partnerId, "fine"]],
    selectVehiclesByPlate: [[partnerId, ["1234"]]],
    selectNextExpiringVehicles: [[partnerId]],
    selectNextExpiringDrivers: [[partnerId]],
    selectDriversWithRejectedLicence: [[partnerId]],
    selectDrivers: [[partnerId]],
    selectVersions: [[partnerId, "id", "rc"]],
    selectOffers: [[partnerId, "id"]],
    selectLastOffer: [[partnerId, "sedan", "hourly"]],
    selectMarketRanges: [["sedan", "hourly"]],
    selectBookings: scopes.flatMap((scope) => PHASES.map((phase) => [scope, phase])),
    selectBookingsEndingAfter: [
      [partnerId, { vehicleId: "id" }, 0],
      [partnerId, { driverId }, 0],
    ],
    selectNotifications: [[partnerId, partnerId]],
    selectTickets: [[partnerId]],
  };
}

/** The arguments of each shape of query that `functions/core/queries.ts` builds. */
export const SERVER_QUERY_SAMPLES = {
  selectOverdueOwners: ["vehicles", "drivers"].flatMap((name) => [
    [name, "2027-03-01"],
    [name, "2027-03-01", "id"],
  ]),
  selectDueFiles: [["2027-03-01"]],
  selectDueDigests: [[0]],
  selectDueSms: [[0]],
  selectDueBookings: [[0]],
  selectMatching: [["vehicles", { partnerId: "id", isPartnerVerified: true }]],
  selectVersions: [["id", "id"]],
  selectReviewQueue: [[]],
  selectOpenBookings: [
    [{ partnerId: "id" }],
    [{ partnerId: "id", vehicleId: "id" }],
    [{ partnerId: "id", driverId: "id" }],
  ],
  selectFlaggedTrips: [[]],
  selectMarketRanges: [["sedan", "hourly"]],
  selectEnabledOffers: [["hourly"], ["hourly", "sedan"]],
  selectOpenTickets: [[]],
};

/** Calls every function that `queryModule` exports. One with no sample throws. */
export function buildSampleQueries(queryModule, samples) {
  return Object.entries(queryModule)
    .filter(([, value]) => typeof value === "function")
    .flatMap(([name, buildSpec]) => {
      if (!samples[name]) throw new Error(`${name} has no sample in query-samples.ts`);
      return samples[name].map((args) => buildSpec(...args));
    });
}
