import type { Auth } from "firebase-admin/auth";
import type { EpochMs } from "@/types/common";
import type { NotificationPayload } from "@/types/notifications";
import type { SmsService } from "@/types/sms";
import type { Database, Transaction } from "./database";

/** The server side of push. It joins the transaction, so a change and its notice commit together. */
export interface PushSender {
  send(recipientId: string, payload: NotificationPayload, transaction: Transaction): void;
}

/** Everything that an entry point hands to the functions. */
export interface ServerPorts {
  database: Database;
  auth: Auth;
  sms: SmsService;
  push: PushSender;
  getOtpSecret(): string;
}

/** The ports and the time of one call or job run. */
export interface Context extends ServerPorts {
  now: EpochMs;
}

export interface TransactionContext extends Context {
  transaction: Transaction;
}

export function runInTransaction<Result>(
  context: Context,
  callback: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction((transaction) => callback({ ...context, transaction }));
}
