import { defineCallable, noFieldsSchema } from "../core/callable";
import { runInTransaction } from "../core/context";
import { withdrawDriver } from "./deactivate-driver";

export const leaveFleet = defineCallable<"leaveFleet">({
  // A repeated call arrives after the driver role has ended, and must still succeed.
  role: "any",
  schema: noFieldsSchema,
  async handle(callContext) {
    const { id, role, partnerId } = callContext.caller;
    if (role === "driver" && partnerId !== null) {
      await runInTransaction(callContext, (context) => withdrawDriver(context, { partnerId, id }));
    }
    return {};
  },
});
