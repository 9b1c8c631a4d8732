import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";
import { isBlocking, RESPONSE_TIMEOUT_MS } from "@/domain/bookings";
import type { OutboxEntry } from "../core/collections";
import type { Context, TransactionContext } from "../core/context";
import { processRecords } from "../core/paging";
import { selectDueSms } from "../core/queries";
import { createSmsMessage } from "./sms-message";

const MAX_RETRY_DELAY_MS = HOUR_MS;
const MESSAGE_LIFETIME_MS = 3 * DAY_MS;

export function enqueueSms(
  { transaction, now }: TransactionContext,
  entry: Omit<OutboxEntry, "attemptCount" | "nextAttemptAt" | "expiresAt">,
): void {
  const lifetime = entry.template === "request" ? RESPONSE_TIMEOUT_MS : MESSAGE_LIFETIME_MS;
  transaction.set("smsOutbox", entry.id, {
    ...entry,
    attemptCount: 0,
    nextAttemptAt: now,
    expiresAt: now + lifetime,
  });
}

/** Schedules the next retry before the send, so that two workers never send one entry together. */
function leaseEntry({ database, now }: Context, entryId: string): Promise<OutboxEntry | null> {
  return database.runTransaction(async (transaction) => {
    const entry = await transaction.get("smsOutbox", entryId);
    if (!entry || entry.nextAttemptAt > now) return null;
    const delay = Math.min(MINUTE_MS * 2 ** entry.attemptCount, MAX_RETRY_DELAY_MS);
    transaction.set("smsOutbox", entryId, {
      ...entry,
      attemptCount: entry.attemptCount + 1,
      nextAttemptAt: now + delay,
    });
    return entry;
  });
}

/** A retry can arrive after a later message about the same booking, and must not contradict it. */
async function isObsolete({ database, now }: Context, entry: OutboxEntry): Promise<boolean> {
  if (entry.expiresAt <= now) return true;
  if (entry.attemptCount === 0 || !entry.bookingId) return false;

  const booking = await database.get("bookings", entry.bookingId);
  if (!booking) return true;
  if (entry.template === "request") return booking.status !== "requested";
  const isAssigned = booking.driverId === entry.recipientId && isBlocking(booking, now);
  return entry.template === "assignment" ? !isAssigned : isAssigned;
}

export async function sendOutboxEntry(context: Context, entryId: string): Promise<void> {
  const { database, sms } = context;
  const entry = await leaseEntry(context, entryId);
  if (!entry) return;

  const [account, partner] = await Promise.all([
    database.get("accounts", entry.recipientId),
    database.get("partners", entry.partnerId),
  ]);
  if (account && partner && !(await isObsolete(context, entry))) {
    await sms.send(account.phone, createSmsMessage(entry.template, partner.language, entry.params));
  }
  await database.delete("smsOutbox", entryId);
}

export async function retrySms(context: Context): Promise<void> {
  await processRecords(context, selectDueSms(context.now), ({ id }) =>
    sendOutboxEntry(context, id),
  );
}
