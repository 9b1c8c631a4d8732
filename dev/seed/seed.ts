import { randomUUID } from "node:crypto";
import { DAY_MS } from "@/constants/time";
import type { DecisionInput } from "@/types/contracts/staff";
import type { Caller, LocalServer } from "../emulator/local-server";
import {
  completeTrip,
  createAcceptedBooking,
  enableServices,
  addConfirmedDriver,
  requestBooking,
  setSampleRanges,
} from "./bookings";
import {
  addVehicle,
  addVerifiedVehicle,
  decidePendingVersions,
  listVersions,
  registerVerifiedPartner,
  sendDocument,
  uploadPage,
  type VehicleOptions,
} from "./listings";

export const TEST_LOGINS = {
  "Solo owner": "9000000001",
  "Fleet owner": "9000000002",
  "Fleet driver": "9000000003",
};

/** The sample accounts are created this long ago, so that some documents have since expired. */
const HISTORY_DAYS = 60;
const REJECTION: DecisionInput = {
  outcome: "rejected",
  code: "unreadable",
  reason: "The dates are hidden by glare.",
  pageIndex: 0,
};

function createFleetOptions(
  server: LocalServer,
): Record<
  | "fine"
  | "expiring"
  | "urgent"
  | "lapsed"
  | "twoLapsed"
  | "renewing"
  | "renewalRejected"
  | "gap"
  | "revoked",
  VehicleOptions
> {
  const expireIn = (days: number): { printedExpiryDate: string } => ({
    printedExpiryDate: server.getDay(days),
  });
  return {
    fine: {
      regNumber: "KA01AB1001",
      documents: { rc: { validityBasis: "as_per_fitness" }, permit: expireIn(1400) },
    },
    expiring: {
      regNumber: "KA05MN2002",
      category: "muv",
      makeModel: "Toyota Innova Crysta",
      seats: 7,
      documents: { fitness: expireIn(24) },
    },
    urgent: {
      regNumber: "KA03CD3003",
      makeModel: "Honda Amaze",
      documents: { insurance: expireIn(5) },
    },
    lapsed: {
      regNumber: "KA51AA4004",
      category: "suv",
      makeModel: "Mahindra Scorpio",
      seats: 6,
      documents: { insurance: expireIn(-3) },
    },
    twoLapsed: {
      regNumber: "TN09BX5005",
      category: "tempo",
      makeModel: "Force Traveller",
      seats: 12,
      documents: { fitness: expireIn(-9), permit: expireIn(-1) },
    },
    renewing: {
      regNumber: "KA02EF6006",
      category: "mini",
      makeModel: "Maruti WagonR",
      documents: { insurance: expireIn(4) },
    },
    renewalRejected: {
      regNumber: "KL07CM7007",
      category: "minibus",
      makeModel: "Tata Starbus",
      seats: 24,
      documents: { permit: expireIn(18) },
    },
    gap: {
      regNumber: "KA01GH8008",
      category: "bus",
      makeModel: "Ashok Leyland Viking",
      seats: 49,
      documents: { insurance: expireIn(12) },
    },
    revoked: {
      regNumber: "NL01B9009",
      category: "luxury_coach",
      makeModel: "Volvo 9600",
      seats: 45,
    },
  };
}

async function addApprovedVehicles<Name extends string>(
  server: LocalServer,
  fleet: Caller,
  optionsByName: Record<Name, VehicleOptions>,
): Promise<Record<Name, string>> {
  const idsByName: Record<string, string> = {};
  for (const [name, options] of Object.entries<VehicleOptions>(optionsByName)) {
    idsByName[name] = await addVerifiedVehicle(server, fleet, options);
  }
  return idsByName;
}

async function addUnverifiedVehicles(server: LocalServer, fleet: Caller): Promise<void> {
  await addVehicle(server, fleet, {
    regNumber: "KA04EV1010",
    category: "mini",
    makeModel: "Tata Tiago EV",
    documents: { permit: { validityBasis: "permit_exempt" } },
  });
  await addVehicle(server, fleet, {
    regNumber: "KA02AU1111",
    category: "mini",
    makeModel: "Bajaj RE",
    seats: 3,
    documents: { permit: null },
  });
  const pageKeys = [
    await uploadPage(fleet, ["PERMIT, part A"]),
    await uploadPage(fleet, ["PERMIT, part B"]),
  ];
  const rejectedId = await addVehicle(server, fleet, {
    regNumber: "TS09UB1212",
    makeModel: "Hyundai Aura",
    documents: { permit: { pageKeys } },
  });
  await decidePendingVersions(server, fleet, rejectedId, REJECTION, "permit");
  await decidePendingVersions(server, fleet, rejectedId);
}

/** Creates a solo owner and a 12-vehicle fleet with documents in every state, dated from today. */
export async function seedSampleData(server: LocalServer): Promise<void> {
  const fleetOptions = createFleetOptions(server);
  server.fixedNow = Date.now() - HISTORY_DAYS * DAY_MS;
  await setSampleRanges(server);
  const solo = await registerVerifiedPartner(server, TEST_LOGINS["Solo owner"], "solo");
  const soloVehicleId = await addVerifiedVehicle(server, solo, { regNumber: "KA01MJ4821" });
  await enableServices(server, solo, soloVehicleId);
  await completeTrip(
    solo,
    await createAcceptedBooking(server, solo, soloVehicleId),
    server.getNow(),
  );

  const fleet = await registerVerifiedPartner(server, TEST_LOGINS["Fleet owner"], "fleet");
  const driver = await addConfirmedDriver(server, fleet, TEST_LOGINS["Fleet driver"]);
  const ids = await addApprovedVehicles(server, fleet, fleetOptions);
  await enableServices(server, fleet, ids.fine);
  await enableServices(server, fleet, ids.urgent);

  server.fixedNow = null;
  await server.runJob("expireDocuments");
  await addUnverifiedVehicles(server, fleet);
  await sendDocument(server, fleet, ids.renewing, "insurance", { validFrom: server.getDay(5) });
  await sendDocument(server, fleet, ids.renewalRejected, "permit");
  await decidePendingVersions(server, fleet, ids.renewalRejected, REJECTION);
  await sendDocument(server, fleet, ids.gap, "insurance", { validFrom: server.getDay(16) });
  await decidePendingVersions(server, fleet, ids.gap);
  const staff = await server.getStaff();
  for (const { id, kind } of await listVersions(server, fleet, ids.revoked)) {
    const decision = {
      outcome: "revoked",
      code: "wrong_document",
      reason: "It names another vehicle.",
    } as const;
    if (kind === "fitness") await staff.call("decideDocument", { documentId: id, decision });
  }

  const bookingId = await createAcceptedBooking(server, fleet, ids.fine);
  await fleet.call("assignDriver", { requestId: randomUUID(), bookingId, driverId: driver.id });
  await createAcceptedBooking(server, fleet, ids.urgent, {
    service: "round_trip",
    days: 2,
    quotedKm: 400,
    startAt: Date.now() + 8 * DAY_MS,
  });
  await requestBooking(server, ids.urgent, { startAt: Date.now() + 6 * DAY_MS });
  await requestBooking(server, soloVehicleId);
}
