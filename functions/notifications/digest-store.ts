import { FieldValue } from "firebase-admin/firestore";
import { DIGEST_HOUR } from "@/constants/limits";
import { dayInIndia, getTimeInIndia } from "@/domain/calendar";
import { getDriverKey } from "@/domain/drivers";
import { getNextDigestDay } from "@/domain/expiry-alerts";
import { listExpirableDocuments } from "@/domain/owned-documents";
import { findCurrentWarning } from "@/domain/reconcile/documents";
import type { NotificationContent } from "@/types/notifications";
import type { Digest } from "../core/collections";
import type { Context, TransactionContext } from "../core/context";

function getWarningKey(ownerId: string, { code, params }: NotificationContent): string {
  return [ownerId, params.kind, params.date, code].join("/");
}

export function addToDigest(
  { transaction, now }: TransactionContext,
  partnerId: string,
  ownerId: string,
  warning: NotificationContent,
): void {
  const day = getNextDigestDay(now);
  const id = `${partnerId}_${day}`;
  transaction.merge("digests", id, {
    id,
    partnerId,
    sendAt: getTimeInIndia(day, DIGEST_HOUR),
    warningKeys: FieldValue.arrayUnion(getWarningKey(ownerId, warning)),
  });
}

/** Reads the digest's warnings, without those that a renewal, lapse or deletion has made obsolete. */
export async function readCurrentWarnings(
  { database, now }: Context,
  { partnerId, warningKeys }: Digest,
): Promise<NotificationContent[]> {
  const vehicleIds = new Set<string>();
  const driverKeys = new Set<string>();
  for (const key of warningKeys) {
    const [id = "", kind] = key.split("/");
    if (kind === "licence") driverKeys.add(getDriverKey({ partnerId, id }));
    else vehicleIds.add(id);
  }
  const [vehicles, drivers] = await Promise.all([
    database.getAll("vehicles", [...vehicleIds]),
    database.getAll("drivers", [...driverKeys]),
  ]);
  const documents = listExpirableDocuments(
    vehicles.filter((vehicle) => vehicle !== null),
    drivers.filter((driver) => driver !== null),
    dayInIndia(now),
  );
  const pendingKeys = new Set(warningKeys);
  return documents.flatMap((document) => {
    const warning = findCurrentWarning(document);
    return warning && pendingKeys.has(getWarningKey(document.ownerId, warning)) ? [warning] : [];
  });
}
