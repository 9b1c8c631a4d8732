import * as v from "valibot";
import { nameSchema } from "@/domain/schemas/fields";
import { defineCallable, requireRecord } from "../core/callable";

export const upgradeToFleet = defineCallable<"upgradeToFleet">({
  role: "partner",
  schema: v.strictObject({ businessName: nameSchema }),
  handle: ({ database, caller }, { businessName }) =>
    database.runTransaction(async (transaction) => {
      const partner = requireRecord(await transaction.get("partners", caller.id), "uid");
      transaction.set("partners", partner.id, { ...partner, type: "fleet", businessName });
      return {};
    }),
});
