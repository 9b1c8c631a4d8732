import { PAGE_SIZE } from "@/constants/limits";
import { REJECTED_OR_REVOKED } from "@/domain/document-kinds";
import { createQuery } from "@/domain/query";
import type { BookingPhase } from "@/types/bookings";
import type { EpochMs } from "@/types/common";
import type { DocumentKind } from "@/types/documents";
import { SERVICE_TYPES, type ServiceType } from "@/types/fares";
import type { QueryOrder, QuerySpec } from "@/types/queries";
import type { Urgency, VehicleCategory } from "@/types/vehicles";

// Every query of the app is built here, and a test checks each against firestore.indexes.json.
// One record is read by a query too: the rules deny a direct read of a record that does not exist.

/** Each vehicle yields at least three alert days, so this many fill the device's alert schedule. */
const ALERT_VEHICLE_COUNT = 40;
const MAX_BOOKINGS_AT_RISK = 100;

/** The bookings that an account may read: a partner's, or those of one of its drivers. */
export type BookingScope = { partnerId: string; driverId?: string };

const BOOKING_ORDER: Record<BookingPhase, QueryOrder> = {
  request: ["respondBy", "asc"],
  upcoming: ["startAt", "asc"],
  ongoing: ["startAt", "asc"],
  past: ["startAt", "desc"],
};

export function selectById<Name extends "vehicles" | "drivers" | "bookings" | "supportTickets">(
  collection: Name,
  scope: BookingScope,
  id: string,
): QuerySpec<Name> {
  return createQuery(collection, { equals: { ...scope, id }, limit: 1 });
}

export function selectVehicles(partnerId: string, urgency?: Urgency): QuerySpec<"vehicles"> {
  return createQuery("vehicles", {
    equals: { partnerId, urgency },
    orderBy: [["sortKey", "asc"]],
    limit: PAGE_SIZE,
  });
}

export function selectVehiclesByPlate(partnerId: string, tokens: string[]): QuerySpec<"vehicles"> {
  const spec = selectVehicles(partnerId);
  return { ...spec, filters: [...spec.filters, ["searchTokens", "array-contains-any", tokens]] };
}

export function selectNextExpiringVehicles(partnerId: string): QuerySpec<"vehicles"> {
  return createQuery("vehicles", {
    equals: { partnerId },
    // A string comparison leaves out null.
    where: [["nextExpiryDate", ">", ""]],
    orderBy: [["nextExpiryDate", "asc"]],
    limit: ALERT_VEHICLE_COUNT,
  });
}

export function selectNextExpiringDrivers(partnerId: string): QuerySpec<"drivers"> {
  return createQuery("drivers", {
    equals: { partnerId },
    where: [["licenceExpiryDate", ">", ""]],
    orderBy: [["licenceExpiryDate", "asc"]],
    limit: PAGE_SIZE,
  });
}

export function selectDriversWithRejectedLicence(partnerId: string): QuerySpec<"drivers"> {
  return createQuery("drivers", {
    equals: { partnerId },
    where: [["documents.licence.latest.status", "in", REJECTED_OR_REVOKED]],
    orderBy: [["name", "asc"]],
    limit: PAGE_SIZE,
  });
}

export function selectDrivers(partnerId: string): QuerySpec<"drivers"> {
  return createQuery("drivers", {
    equals: { partnerId, status: "active" },
    orderBy: [["name", "asc"]],
    limit: PAGE_SIZE,
  });
}

export function selectVersions(
  partnerId: string,
  ownerId: string,
  kind: DocumentKind,
): QuerySpec<"documents"> {
  return createQuery("documents", {
    equals: { partnerId, ownerId, kind },
    orderBy: [["createdAt", "desc"]],
    limit: PAGE_SIZE,
  });
}

export function selectOffers(partnerId: string, vehicleId: string): QuerySpec<"serviceOffers"> {
  return createQuery("serviceOffers", {
    equals: { partnerId, vehicleId },
    limit: SERVICE_TYPES.length,
  });
}

export function selectLastOffer(
  partnerId: string,
  category: VehicleCategory,
  type: ServiceType,
): QuerySpec<"serviceOffers"> {
  return createQuery("serviceOffers", {
    equals: { partnerId, category, type },
    orderBy: [["updatedAt", "desc"]],
    limit: 1,
  });
}

export { selectMarketRanges } from "@/domain/offers";

export function selectBookings(scope: BookingScope, phase: BookingPhase): QuerySpec<"bookings"> {
  return createQuery("bookings", {
    equals: { ...scope, phase },
    orderBy: [BOOKING_ORDER[phase]],
    limit: PAGE_SIZE,
  });
}

export function selectBookingsEndingAfter(
  partnerId: string,
  owner: { vehicleId: string } | { driverId: string },
  time: EpochMs,
): QuerySpec<"bookings"> {
  return createQuery("bookings", {
    equals: { partnerId, ...owner, phase: "upcoming" },
    where: [["windowEndAt", ">", time]],
    orderBy: [["windowEndAt", "asc"]],
    limit: MAX_BOOKINGS_AT_RISK,
  });
}

export function selectNotifications(
  partnerId: string,
  recipientId: string,
): QuerySpec<"notifications"> {
  return createQuery("notifications", {
    equals: { partnerId, recipientId },
    orderBy: [["at", "desc"]],
    limit: PAGE_SIZE,
  });
}

export function selectTickets(partnerId: string): QuerySpec<"supportTickets"> {
  return createQuery("supportTickets", {
    equals: { partnerId },
    orderBy: [["createdAt", "desc"]],
    limit: PAGE_SIZE,
  });
}
