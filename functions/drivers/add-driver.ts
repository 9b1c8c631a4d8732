import * as v from "valibot";
import { MAX_INVITATIONS_PER_ACCOUNT } from "@/constants/limits";
import { AppError } from "@/domain/app-error";
import { appendVersion } from "@/domain/document-versions";
import { createDriver, getDriverKey } from "@/domain/drivers";
import { documentSchema } from "@/domain/schemas/document";
import { nameSchema, phoneSchema, requestIdSchema } from "@/domain/schemas/fields";
import { findOrCreateAccount } from "../accounts/phone-numbers";
import { defineCallable } from "../core/callable";
import { runIdempotent } from "../core/idempotency";
import { commitDriver } from "../reconcile/driver-store";
import { getMembershipEnd } from "./deactivate-driver";

export const addDriver = defineCallable<"addDriver">({
  role: "partner",
  schema: v.strictObject({
    requestId: requestIdSchema,
    name: nameSchema,
    phone: phoneSchema,
    licence: v.pipe(
      documentSchema,
      v.check(({ kind }) => kind === "licence"),
    ),
  }),
  handle: (callContext, { requestId, name, phone, licence }) =>
    runIdempotent(callContext, requestId, async (context) => {
      const { transaction, now } = context;
      const partnerId = callContext.caller.id;
      const partner = await transaction.get("partners", partnerId);
      if (partner?.type !== "fleet")
        throw new AppError("forbidden", "the caller's partner type is not fleet");

      const account = await findOrCreateAccount(transaction, phone, now);
      const identity = { id: account.id, partnerId, name, phone };
      const existingDriver = await transaction.get("drivers", getDriverKey(identity));
      if (existingDriver?.status === "active") {
        throw new AppError("driver_exists", "phone belongs to an active driver of the caller");
      }
      if (account.invitations.length >= MAX_INVITATIONS_PER_ACCOUNT) {
        throw new AppError(
          "invitation_limit",
          `phone has ${MAX_INVITATIONS_PER_ACCOUNT} unanswered invitations`,
        );
      }

      const invitation = { partnerId, fleetName: partner.businessName ?? partner.name };
      transaction.set("accounts", account.id, {
        ...account,
        invitations: [...account.invitations, invitation],
      });
      // A former member's phone can still hold a trip from before the removal.
      const driver = {
        ...createDriver(identity, now),
        removedAt: getMembershipEnd(existingDriver),
      };
      const versions = appendVersion(
        [],
        licence,
        { partnerId, ownerId: driver.id, vehicleDetails: null },
        now,
      );
      await commitDriver(context, { driver, versions: [] }, versions);
      return { driverId: driver.id };
    }),
});
