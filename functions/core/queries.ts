import { MAX_VERSIONS_PER_DOCUMENT, PAGE_SIZE } from "@/constants/limits";
import { createQuery } from "@/domain/query";
import type { Day, EpochMs } from "@/types/common";
import { VEHICLE_DOCUMENT_KINDS } from "@/types/documents";
import type { ServiceType } from "@/types/fares";
import type { QuerySpec } from "@/types/queries";
import type { VehicleCategory } from "@/types/vehicles";
import type { Collection } from "./collections";

// Every server query is built here, and a test checks each against firestore.indexes.json.

const JOB_PAGE_SIZE = 100;
/** The limit for one vehicle or driver. */
export const MAX_OPEN_BOOKINGS = 1000;

function selectDue<Name extends Collection>(
  collection: Name,
  field: string,
  deadline: Day | EpochMs,
): QuerySpec<Name> {
  return createQuery(collection, {
    where: [[field, "<=", deadline]],
    orderBy: [[field, "asc"]],
    limit: JOB_PAGE_SIZE,
  });
}

export function selectOverdueOwners<Name extends "vehicles" | "drivers">(
  collection: Name,
  today: Day,
  partnerId?: string,
): QuerySpec<Name> {
  const { filters, orderBy, limit } = selectDue(collection, "nextCheckOn", today);
  return createQuery(collection, { equals: { partnerId }, where: filters, orderBy, limit });
}

export function selectDueFiles(today: Day): QuerySpec<"files"> {
  return selectDue("files", "eraseOn", today);
}

export function selectDueDigests(now: EpochMs): QuerySpec<"digests"> {
  return selectDue("digests", "sendAt", now);
}

export function selectDueSms(now: EpochMs): QuerySpec<"smsOutbox"> {
  return selectDue("smsOutbox", "nextAttemptAt", now);
}

export function selectDueBookings(now: EpochMs): QuerySpec<"bookings"> {
  return selectDue("bookings", "phaseEndsAt", now);
}

/** Selects by equality alone, which needs no composite index. */
export function selectMatching<Name extends Collection>(
  collection: Name,
  equals: Record<string, unknown>,
): QuerySpec<Name> {
  return createQuery(collection, { equals, limit: JOB_PAGE_SIZE });
}

export function selectVersions(partnerId: string, ownerId: string): QuerySpec<"documents"> {
  const limit = MAX_VERSIONS_PER_DOCUMENT * VEHICLE_DOCUMENT_KINDS.length;
  return createQuery("documents", { equals: { partnerId, ownerId }, limit });
}

export function selectReviewQueue(): QuerySpec<"documents"> {
  return createQuery("documents", {
    equals: { status: "under_review" },
    orderBy: [
      ["isUrgent", "desc"],
      ["createdAt", "asc"],
    ],
    limit: PAGE_SIZE,
  });
}

/** Selects by the stored phase, which can lag behind the clock by one run of the expiry job. */
export function selectOpenBookings(equals: {
  partnerId: string;
  vehicleId?: string;
  driverId?: string;
}): QuerySpec<"bookings"> {
  return createQuery("bookings", {
    equals,
    where: [["phase", "in", ["request", "upcoming", "ongoing"]]],
    // The order selects a composite index. Merging single-field indexes would scan past bookings.
    orderBy: [["windowEndAt", "asc"]],
    limit: MAX_OPEN_BOOKINGS,
  });
}

export function selectFlaggedTrips(): QuerySpec<"bookings"> {
  return createQuery("bookings", {
    where: [["flaggedAt", ">", 0]],
    orderBy: [["flaggedAt", "desc"]],
    limit: PAGE_SIZE,
  });
}

export { selectMarketRanges } from "@/domain/offers";

export function selectEnabledOffers(
  type: ServiceType,
  category?: VehicleCategory,
): QuerySpec<"serviceOffers"> {
  return createQuery("serviceOffers", {
    equals: { enabled: true, type, category },
    limit: PAGE_SIZE,
  });
}

export function selectOpenTickets(): QuerySpec<"supportTickets"> {
  return createQuery("supportTickets", {
    equals: { status: "open" },
    orderBy: [["createdAt", "asc"]],
    limit: PAGE_SIZE,
  });
}
