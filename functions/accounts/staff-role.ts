import type { EpochMs } from "@/types/common";
import type { Database } from "../core/database";
import { findOrCreateAccount } from "./phone-numbers";

/** Grants or revokes the staff role, and resolves to the uid. No function exposes this. */
export function setStaffRole(
  database: Database,
  phone: string,
  isStaff: boolean,
  now: EpochMs,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const account = await findOrCreateAccount(transaction, phone, now);
    if (!isStaff && account.role !== "staff") throw new Error("phone is not staff");
    if (account.role === "partner" || account.role === "driver") {
      throw new Error(`phone has the role ${account.role}, and an account has one role at a time`);
    }
    transaction.set("accounts", account.id, { ...account, role: isStaff ? "staff" : null });
    return account.id;
  });
}
