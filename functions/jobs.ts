import { eraseDeletedAccounts } from "./accounts/erase-accounts";
import { expireRequests } from "./bookings/expire-requests";
import type { Context } from "./core/context";
import { eraseUnusedFiles } from "./files/erase-files";
import { sendDigests } from "./notifications/send-digests";
import { retrySms } from "./notifications/sms-outbox";
import { expireDocuments } from "./reconcile/expire-documents";

interface Job {
  /** A cron expression in India's time. */
  schedule: string;
  timeoutSeconds: number;
  run(context: Context): Promise<void>;
}

const EVERY_MINUTE = { schedule: "* * * * *", timeoutSeconds: 55 };
const EVERY_TEN_MINUTES = { schedule: "*/10 * * * *", timeoutSeconds: 540 };

/** A job reads only what is due, so the next run continues the work of one that was cut off. */
export const JOBS = {
  expireRequests: { ...EVERY_MINUTE, run: expireRequests },
  expireDocuments: { ...EVERY_TEN_MINUTES, run: expireDocuments },
  sendDigests: { ...EVERY_TEN_MINUTES, run: sendDigests },
  retrySms: { ...EVERY_MINUTE, run: retrySms },
  eraseUnusedFiles: { ...EVERY_TEN_MINUTES, run: eraseUnusedFiles },
  eraseDeletedAccounts: { ...EVERY_TEN_MINUTES, run: eraseDeletedAccounts },
} satisfies Record<string, Job>;
