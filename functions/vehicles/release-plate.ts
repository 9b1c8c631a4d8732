import * as v from "valibot";
import { idSchema, plateSchema, requestIdSchema } from "@/domain/schemas/fields";
import { defineCallable, requireRecord } from "../core/callable";
import { runIdempotent } from "../core/idempotency";
import { sendNotification } from "../notifications/send-notification";
import { readPlateHolder, revokePlate } from "./plate-claims";

export const releasePlate = defineCallable<"releasePlate">({
  role: "staff",
  schema: v.strictObject({
    requestId: requestIdSchema,
    plate: plateSchema,
    reserveForPartnerId: v.optional(idSchema),
  }),
  handle: (callContext, { requestId, plate, reserveForPartnerId: partnerId }) =>
    runIdempotent(callContext, requestId, async (context) => {
      const { transaction, now } = context;
      const holder = await readPlateHolder(context, await transaction.get("plates", plate));
      if (holder && holder.vehicle.partnerId === partnerId) return {};
      if (holder) await revokePlate(context, holder);
      if (partnerId === undefined) {
        transaction.delete("plates", plate);
        return {};
      }

      requireRecord(await transaction.get("partners", partnerId), "reserveForPartnerId");
      transaction.set("plates", plate, { id: plate, partnerId, vehicleId: null, claimedAt: now });
      sendNotification(
        context,
        { partnerId },
        { code: "plate_reserved", params: { plate }, target: { screen: "vehicles" } },
      );
      return {};
    }),
});
