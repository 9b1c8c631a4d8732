import * as v from "valibot";
import { phoneSchema, plateSchema } from "@/domain/schemas/fields";
import type { DocumentVersion } from "@/types/documents";
import { findAccount } from "../accounts/phone-numbers";
import { defineCallable } from "../core/callable";
import type { Database } from "../core/database";
import { selectMatching } from "../core/queries";
import { readVersions } from "../reconcile/version-store";
import { createReviewItems } from "./review-items";

async function findByPlate(database: Database, plate: string): Promise<DocumentVersion[]> {
  const claim = await database.get("plates", plate);
  return claim?.vehicleId
    ? readVersions(database, claim.partnerId, "vehicle", claim.vehicleId)
    : [];
}

async function findByPhone(database: Database, phone: string): Promise<DocumentVersion[]> {
  const account = await findAccount(database, phone);
  const drivers = account
    ? await database.query(selectMatching("drivers", { id: account.id, status: "active" }))
    : [];
  const versionLists = await Promise.all(
    drivers.map(({ partnerId, id }) => readVersions(database, partnerId, "driver", id)),
  );
  return versionLists.flat();
}

export const findDocuments = defineCallable<"findDocuments">({
  role: "staff",
  schema: v.union([v.strictObject({ plate: plateSchema }), v.strictObject({ phone: phoneSchema })]),
  async handle(context, input) {
    const versions = await ("plate" in input
      ? findByPlate(context.database, input.plate)
      : findByPhone(context.database, input.phone));
    return { items: await createReviewItems(context, versions) };
  },
});
