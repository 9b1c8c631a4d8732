import * as v from "valibot";
import { AppError } from "@/domain/app-error";
import { idSchema } from "@/domain/schemas/fields";
import { defineCallable } from "../core/callable";
import { runInTransaction } from "../core/context";
import { deactivateDriver } from "./deactivate-driver";

export const removeDriver = defineCallable<"removeDriver">({
  role: "partner",
  schema: v.strictObject({ driverId: idSchema }),
  async handle(callContext, { driverId }) {
    const partnerId = callContext.caller.id;
    if (driverId === partnerId)
      throw new AppError("forbidden", "driverId is the owner, who cannot be removed");
    await runInTransaction(callContext, (context) =>
      deactivateDriver(context, { partnerId, id: driverId }, { notifiesDriver: true }),
    );
    return {};
  },
});
