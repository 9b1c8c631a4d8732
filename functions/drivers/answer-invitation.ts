import * as v from "valibot";
import { AppError } from "@/domain/app-error";
import { getDriverKey } from "@/domain/drivers";
import { idSchema } from "@/domain/schemas/fields";
import { countVehicles } from "@/domain/vehicle-status";
import type { Account } from "@/types/accounts";
import { defineCallable, requireRecord } from "../core/callable";
import { runInTransaction, type TransactionContext } from "../core/context";
import { sendDriverNotification, withdrawDriver } from "./deactivate-driver";

async function joinFleet(
  context: TransactionContext,
  account: Account,
  partnerId: string,
): Promise<void> {
  const { transaction } = context;
  if (account.role === "staff") throw new AppError("forbidden", "staff cannot join a fleet");
  if (account.role === "driver")
    throw new AppError("already_in_fleet", "the caller drives for another fleet");
  if (countVehicles(await transaction.get("vehicleCounts", account.id)) > 0) {
    throw new AppError("owns_vehicles", "a partner with vehicles cannot join a fleet");
  }

  const driverKey = getDriverKey({ partnerId, id: account.id });
  const driver = requireRecord(await transaction.get("drivers", driverKey), "partnerId");
  const invitations = account.invitations.filter(
    (invitation) => invitation.partnerId !== partnerId,
  );
  transaction.set("accounts", account.id, { ...account, role: "driver", partnerId, invitations });
  transaction.set("drivers", driverKey, { ...driver, isConfirmed: true });
  sendDriverNotification(context, driver, "driver_joined");
}

export const answerInvitation = defineCallable<"answerInvitation">({
  role: "any",
  schema: v.strictObject({ partnerId: idSchema, isAccepted: v.boolean() }),
  handle: (callContext, { partnerId, isAccepted }) =>
    runInTransaction(callContext, async (context) => {
      const account = requireRecord(
        await context.transaction.get("accounts", callContext.caller.id),
        "uid",
      );
      const isInvited = account.invitations.some(
        (invitation) => invitation.partnerId === partnerId,
      );
      const isMember = account.role === "driver" && account.partnerId === partnerId;

      if (isInvited && isAccepted) await joinFleet(context, account, partnerId);
      else if (isInvited) await withdrawDriver(context, { partnerId, id: account.id });
      else if (isAccepted && !isMember)
        throw new AppError("not_found", "partnerId matches no invitation");
      return {};
    }),
});
