import { createHash, randomUUID } from "node:crypto";
import type { Account } from "@/types/accounts";
import type { EpochMs } from "@/types/common";
import type { Reader, Transaction } from "../core/database";

/** Records are keyed by this hash, because Firestore's errors and logs contain record paths. */
export function hashPhone(phone: string): string {
  return createHash("sha256").update(phone).digest("hex");
}

export async function findAccount(reader: Reader, phone: string): Promise<Account | null> {
  const entry = await reader.get("phoneNumbers", hashPhone(phone));
  return entry && reader.get("accounts", entry.accountId);
}

export async function findOrCreateAccount(
  transaction: Transaction,
  phone: string,
  now: EpochMs,
): Promise<Account> {
  const existingAccount = await findAccount(transaction, phone);
  if (existingAccount) return existingAccount;

  const account: Account = {
    id: randomUUID(),
    phone,
    role: null,
    partnerId: null,
    invitations: [],
    createdAt: now,
  };
  transaction.set("phoneNumbers", hashPhone(phone), { accountId: account.id });
  transaction.set("accounts", account.id, account);
  return account;
}
