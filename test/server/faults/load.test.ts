import pLimit from "p-limit";
import { completeTrip, enableServices, requestBooking } from "@/dev/seed/bookings";
import { addVerifiedVehicle, registerVerifiedPartner } from "@/dev/seed/listings";
import { expectConsistentRecords } from "../support/consistency";
import { countValues, createList } from "../support/outcomes";
import { callWithRequestId, setRanges } from "../support/scenarios";
import { TestServer } from "../support/test-server";

const PARTNER_COUNT = 50;
const TIMEOUT_MS = 180_000;

// For a query in a transaction the emulator locks the whole collection, so there the accepts of
// unrelated partners abort each other.
const runSerially = pLimit(1);

async function listVehicleAndRunTrip(server, index) {
  const partner = await registerVerifiedPartner(server, String(8_000_000_000 + index), "solo");
  const vehicleId = await addVerifiedVehicle(server, partner, {
    regNumber: `KA01AB${1000 + index}`,
  });
  await enableServices(server, partner, vehicleId);
  const bookingId = await requestBooking(server, vehicleId);
  await runSerially(() => callWithRequestId(partner, "acceptBooking", { bookingId }));
  await completeTrip(partner, bookingId, server.getNow());
}

async function countByField(server, collection, field) {
  return countValues((await server.listRecords(collection)).map((record) => record[field]));
}

test(
  "50 partners each list a vehicle and run a trip at the same time",
  async () => {
    const server = new TestServer();
    await setRanges(server);
    const results = await Promise.allSettled(
      createList(PARTNER_COUNT, (index) => listVehicleAndRunTrip(server, index)),
    );

    expect(results.filter(({ status }) => status === "rejected")).toEqual([]);
    expect(await countByField(server, "vehicles", "status")).toEqual({ verified: PARTNER_COUNT });
    expect(await countByField(server, "documents", "status")).toEqual({
      approved: 7 * PARTNER_COUNT,
    });
    // 158 km at ₹14, and ₹330 of tolls.
    expect(await countByField(server, "bookings", "finalAmount")).toEqual({ 2542: PARTNER_COUNT });
    expect(await countByField(server, "notifications", "code")).toEqual({
      document_approved: 7 * PARTNER_COUNT,
      partner_verified: PARTNER_COUNT,
      vehicle_verified: PARTNER_COUNT,
      request_received: PARTNER_COUNT,
      trip_started: PARTNER_COUNT,
      trip_completed: PARTNER_COUNT,
      payment_received: PARTNER_COUNT,
    });
    await expectConsistentRecords(server);
  },
  TIMEOUT_MS,
);
