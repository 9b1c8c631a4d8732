import { FieldValue } from "firebase-admin/firestore";
import { INDIA_UTC_OFFSET_MS } from "@/constants/time";
import { AppError } from "@/domain/app-error";
import type { ErrorCode } from "@/types/errors";
import type { Context } from "./context";
import type { Database, Transaction } from "./database";

export interface RateLimit {
  name: string;
  max: number;
  /** Windows are fixed and aligned with midnight in India. */
  windowMs: number;
  errorCode: ErrorCode;
}

/**
 * Adds `amount` to the usage of `subject`, or throws if that would pass the limit.
 * The count is exact when `store` is a transaction, and free of contention when it is the database.
 */
export async function consumeRateLimit(
  { now }: Context,
  store: Database | Transaction,
  { name, max, windowMs, errorCode }: RateLimit,
  subject: string,
  amount = 1,
): Promise<void> {
  const windowEnd = now - ((now + INDIA_UTC_OFFSET_MS) % windowMs) + windowMs;
  const key = `${subject}_${name}_${windowEnd}`;
  const usage = await store.get("rateLimits", key);
  if ((usage?.total ?? 0) + amount > max) {
    throw new AppError(errorCode, `${name} is limited to ${max} per ${windowMs} ms`, {
      retryAt: windowEnd,
    });
  }
  await store.merge("rateLimits", key, {
    total: FieldValue.increment(amount),
    deleteAt: new Date(windowEnd),
  });
}
