import { dayInIndia } from "@/domain/calendar";
import { getPartnerVerification, listPartnerRequirements } from "@/domain/drivers";
import type { DriverAggregate } from "@/domain/reconcile/driver";
import type { Partner } from "@/types/accounts";
import type { Context, TransactionContext } from "../core/context";
import { processRecords } from "../core/paging";
import { selectMatching } from "../core/queries";
import { sendNotification } from "../notifications/send-notification";
import { refreshVehicle } from "./vehicle-store";

/** Reconciles the vehicles that have not seen `verification`, then clears the partner's flag. */
export async function propagateVerification(
  context: Context,
  { id, verification }: Partner,
): Promise<void> {
  const outdatedVehicles = selectMatching("vehicles", {
    partnerId: id,
    isPartnerVerified: verification !== "verified",
  });
  const { failureCount } = await processRecords(context, outdatedVehicles, (vehicle) =>
    refreshVehicle(context, vehicle),
  );
  if (failureCount > 0) return;

  await context.database.runTransaction(async (transaction) => {
    const partner = await transaction.get("partners", id);
    if (partner?.verification === verification)
      transaction.merge("partners", id, { isPropagationPending: false });
  });
}

function countRevokedLicences({ versions }: DriverAggregate): number {
  return versions.filter(({ kind, status }) => kind === "licence" && status === "revoked").length;
}

/** Rolls a change to the owner's documents up to the partner. */
export async function updatePartnerVerification(
  context: TransactionContext,
  before: DriverAggregate,
  after: DriverAggregate,
): Promise<void> {
  const { transaction, now } = context;
  const stored = await transaction.get("partners", after.driver.partnerId);
  if (!stored) return;

  const wasVerified = stored.verification === "verified";
  const isLicenceNewlyRevoked = countRevokedLicences(after) > countRevokedLicences(before);
  const requirements = listPartnerRequirements(after.driver, dayInIndia(now));
  const verification = getPartnerVerification(requirements, wasVerified && !isLicenceNewlyRevoked);
  if (verification === stored.verification) return;

  const affectsVehicles = wasVerified || verification === "verified";
  const partner = {
    ...stored,
    verification,
    isPropagationPending: stored.isPropagationPending || affectsVehicles,
  };
  transaction.set("partners", partner.id, partner);
  if (!affectsVehicles) return;

  transaction.runAfterCommit(() => propagateVerification(context, partner));
  sendNotification(
    context,
    { partnerId: partner.id },
    {
      code: wasVerified ? "partner_unverified" : "partner_verified",
      params: { owner: partner.businessName ?? partner.name },
      target: { screen: "driverDocuments" },
    },
  );
}
