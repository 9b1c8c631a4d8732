import { PLATE_CLAIM_TIMEOUT_DAYS } from "@/constants/limits";
import { DAY_MS } from "@/constants/time";
import { AppError } from "@/domain/app-error";
import type { VehicleAggregate } from "@/domain/reconcile/vehicle";
import type { EpochMs } from "@/types/common";
import type { Vehicle } from "@/types/vehicles";
import type { PlateClaim } from "../core/collections";
import type { TransactionContext } from "../core/context";
import { sendNotification } from "../notifications/send-notification";
import { commitVehicle, readVehicleAggregate } from "../reconcile/vehicle-store";

export async function readPlateHolder(
  { transaction }: TransactionContext,
  claim: PlateClaim | null,
): Promise<VehicleAggregate | null> {
  return claim?.vehicleId
    ? readVehicleAggregate(transaction, claim.partnerId, claim.vehicleId)
    : null;
}

/** Marks `holder` as having lost its plate and tells its partner. The claim is the caller's job. */
export function revokePlate(context: TransactionContext, holder: VehicleAggregate): Promise<void> {
  const { id, partnerId, regNumber } = holder.vehicle;
  sendNotification(
    context,
    { partnerId },
    {
      code: "plate_lost",
      params: { plate: regNumber },
      target: { screen: "vehicle", vehicleId: id },
    },
  );
  return commitVehicle(context, holder, {
    ...holder,
    vehicle: { ...holder.vehicle, holdsPlate: false },
  });
}

/** True if the claim has gone `PLATE_CLAIM_TIMEOUT_DAYS` with no RC in review or ever approved. */
function isClaimStale(claim: PlateClaim, holder: VehicleAggregate | null, now: EpochMs): boolean {
  const rcVersions = holder?.versions.filter(({ kind }) => kind === "rc") ?? [];
  if (holder?.vehicle.isPlateLocked || rcVersions.some(({ status }) => status === "under_review"))
    return false;
  const decisionTimes = rcVersions.flatMap(({ decisions }) => decisions.map(({ at }) => at));
  return now - Math.max(claim.claimedAt, ...decisionTimes) >= PLATE_CLAIM_TIMEOUT_DAYS * DAY_MS;
}

/** Claims the plate of `edited` and frees that of `stored`. Resolves to the new `holdsPlate`. */
export async function updatePlateClaim(
  context: TransactionContext,
  stored: Vehicle,
  edited: Vehicle,
): Promise<boolean> {
  const { transaction, now } = context;
  const { id, partnerId, regNumber: plate } = edited;
  const isSamePlate = stored.revision > 0 && stored.regNumber === plate;
  if (isSamePlate && stored.holdsPlate) return true;

  const claim = await transaction.get("plates", plate);
  const isReserved = claim?.partnerId === partnerId && claim.vehicleId === null;
  // A vehicle that lost its plate regains it only when staff reserve it for its partner.
  if (isSamePlate && !isReserved) return false;

  if (claim && !isReserved) {
    if (claim.partnerId === partnerId && claim.vehicleId) {
      const params = { plate, vehicleId: claim.vehicleId };
      throw new AppError(
        "plate_already_listed",
        "the caller already lists details.regNumber",
        params,
      );
    }
    const holder = await readPlateHolder(context, claim);
    if (!isClaimStale(claim, holder, now)) {
      throw new AppError("plate_taken", "another partner lists details.regNumber", { plate });
    }
    if (holder) await revokePlate(context, holder);
  }

  if (stored.holdsPlate) transaction.delete("plates", stored.regNumber);
  transaction.set("plates", plate, { id: plate, partnerId, vehicleId: id, claimedAt: now });
  return true;
}
