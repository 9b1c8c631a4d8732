import * as v from "valibot";
import { MAX_VEHICLES_PER_PARTNER, MAX_VEHICLES_PER_UNVERIFIED_PARTNER } from "@/constants/limits";
import { AppError } from "@/domain/app-error";
import { createVehicle, type VehicleAggregate } from "@/domain/reconcile/vehicle";
import { documentSchema } from "@/domain/schemas/document";
import { idSchema, requestIdSchema } from "@/domain/schemas/fields";
import { createVehicleDetailsSchema, photoKeysSchema } from "@/domain/schemas/vehicle";
import { isVehicleKind } from "@/domain/document-kinds";
import { applyVehicleEdit } from "@/domain/vehicle-edit";
import { countVehicles } from "@/domain/vehicle-status";
import type { Day } from "@/types/common";
import type { SaveVehicleInput } from "@/types/contracts/listing";
import type { Account } from "@/types/accounts";
import { VEHICLE_DOCUMENT_KINDS } from "@/types/documents";
import { defineCallable, requireOwnRecord } from "../core/callable";
import type { TransactionContext } from "../core/context";
import { runIdempotent } from "../core/idempotency";
import { commitVehicle } from "../reconcile/vehicle-store";
import { readVersions } from "../reconcile/version-store";
import { updatePlateClaim } from "./plate-claims";

const documentsSchema = v.pipe(
  v.array(v.unknown()),
  v.maxLength(VEHICLE_DOCUMENT_KINDS.length),
  v.array(documentSchema),
  v.check(
    (documents) =>
      new Set(documents.map(({ kind }) => kind).filter(isVehicleKind)).size === documents.length,
  ),
);

function createSchema(today: Day): v.GenericSchema<unknown, SaveVehicleInput> {
  return v.strictObject({
    requestId: requestIdSchema,
    vehicleId: idSchema,
    baseRevision: v.pipe(v.number(), v.integer(), v.minValue(0)),
    details: createVehicleDetailsSchema(today),
    ac: v.boolean(),
    photoKeys: photoKeysSchema,
    documents: documentsSchema,
  });
}

/** Reads outside the transaction, because a lock on the counts would serialise the whole fleet. */
async function assertBelowVehicleLimit(
  { database }: TransactionContext,
  partnerId: string,
): Promise<void> {
  const vehicleCount = countVehicles(await database.get("vehicleCounts", partnerId));
  if (vehicleCount < MAX_VEHICLES_PER_UNVERIFIED_PARTNER) return;

  const isVerified = (await database.get("partners", partnerId))?.verification === "verified";
  const max = isVerified ? MAX_VEHICLES_PER_PARTNER : MAX_VEHICLES_PER_UNVERIFIED_PARTNER;
  if (vehicleCount >= max) {
    const code = isVerified ? "vehicle_limit" : "unverified_vehicle_limit";
    throw new AppError(code, `the caller has ${vehicleCount} vehicles, and the limit is ${max}`, {
      max,
    });
  }
}

/** A vehicle created after its account was deleted would hold its plate with no owner to free it. */
async function assertStillPartner(
  { transaction }: TransactionContext,
  accountId: string,
): Promise<void> {
  if ((await transaction.get("accounts", accountId))?.role !== "partner")
    throw new AppError("forbidden", "the caller's role is no longer partner");
}

async function readOrCreateAggregate(
  context: TransactionContext,
  caller: Account,
  input: SaveVehicleInput,
): Promise<VehicleAggregate> {
  const { transaction, now } = context;
  const existing = await transaction.get("vehicles", input.vehicleId);
  if (existing) {
    const vehicle = requireOwnRecord(existing, caller, "vehicleId");
    const versions = await readVersions(transaction.unlocked, caller.id, "vehicle", vehicle.id);
    return { vehicle, versions };
  }
  if (input.baseRevision > 0)
    throw new AppError("vehicle_deleted", "vehicleId matches no record", { revision: 0 });
  await Promise.all([
    assertStillPartner(context, caller.id),
    assertBelowVehicleLimit(context, caller.id),
  ]);
  return { vehicle: createVehicle(input.vehicleId, caller.id, input.details, now), versions: [] };
}

export const saveVehicle = defineCallable<"saveVehicle">({
  role: "partner",
  schema: createSchema,
  handle: (callContext, input) =>
    runIdempotent(callContext, input.requestId, async (context) => {
      const stored = await readOrCreateAggregate(context, callContext.caller, input);
      const { vehicle, versions } = applyVehicleEdit(stored, input, context.now);
      const holdsPlate = await updatePlateClaim(context, stored.vehicle, vehicle);
      await commitVehicle(context, stored, { vehicle: { ...vehicle, holdsPlate }, versions });
      return { revision: vehicle.revision };
    }),
});
