import { defineCallable, noFieldsSchema } from "../core/callable";
import { reconcileOverdueOwners } from "../reconcile/expire-documents";

export const syncAccount = defineCallable<"syncAccount">({
  role: "any",
  schema: noFieldsSchema,
  async handle(context) {
    if (context.caller.role === "partner") await reconcileOverdueOwners(context, context.caller.id);
    return {};
  },
});
