import { AppError } from "@/domain/app-error";
import { createDriver, getDriverKey } from "@/domain/drivers";
import { profileSchema } from "@/domain/schemas/account";
import { defineCallable, requireRecord } from "../core/callable";

export const createPartner = defineCallable<"createPartner">({
  role: "any",
  schema: profileSchema,
  handle: ({ database, caller: { id, phone }, now }, profile) =>
    database.runTransaction(async (transaction) => {
      const account = requireRecord(await transaction.get("accounts", id), "uid");
      if (account.role === "partner") return {};
      if (account.role !== null)
        throw new AppError("forbidden", `the caller's role is already ${account.role}`);

      const driver = createDriver({ id, partnerId: id, name: profile.name, phone }, now);
      transaction.set("accounts", id, { ...account, role: "partner", partnerId: id });
      transaction.set("drivers", getDriverKey(driver), driver);
      transaction.set("vehicleCounts", id, { id, partnerId: id });
      transaction.set("partners", id, {
        ...profile,
        id,
        phone,
        upiId: null,
        verification: "pending",
        isPropagationPending: false,
        createdAt: now,
      });
      return {};
    }),
});
