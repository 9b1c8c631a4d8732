import { timingSafeEqual } from "node:crypto";
import * as v from "valibot";
import { MINUTE_MS } from "@/constants/time";
import { AppError } from "@/domain/app-error";
import { otpSchema } from "@/domain/schemas/account";
import { phoneSchema } from "@/domain/schemas/fields";
import type { Account } from "@/types/accounts";
import { type Callable, parseInput } from "../core/callable";
import { runInTransaction, type TransactionContext } from "../core/context";
import { assertUnlocked, createLockError, hashWithSecret } from "./otp-challenge";
import { findOrCreateAccount, hashPhone } from "./phone-numbers";

const MAX_ATTEMPTS = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

const schema = v.strictObject({ phone: phoneSchema, code: otpSchema });

/** Returns the error of a wrong code instead of throwing it, which would roll back its count. */
async function checkCode(
  context: TransactionContext,
  phone: string,
  code: string,
): Promise<Account | AppError> {
  const { transaction, now } = context;
  const phoneHash = hashPhone(phone);
  const challenge = await transaction.get("otpChallenges", phoneHash);
  assertUnlocked(challenge, now);
  if (!challenge?.codeHash || challenge.expiresAt <= now) {
    throw new AppError("otp_expired", "phone has no unused, unexpired code");
  }

  if (
    timingSafeEqual(
      Buffer.from(challenge.codeHash),
      Buffer.from(hashWithSecret(context, phone, code)),
    )
  ) {
    transaction.merge("otpChallenges", phoneHash, { codeHash: null, failedAttemptCount: 0 });
    return findOrCreateAccount(transaction, phone, now);
  }

  const failedAttemptCount = challenge.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_ATTEMPTS) {
    transaction.merge("otpChallenges", phoneHash, { failedAttemptCount });
    return new AppError("otp_wrong", "code does not match", {
      remaining: MAX_ATTEMPTS - failedAttemptCount,
    });
  }
  const lockedUntil = now + LOCK_DURATION_MS;
  transaction.merge("otpChallenges", phoneHash, {
    codeHash: null,
    failedAttemptCount: 0,
    lockedUntil,
  });
  return createLockError(lockedUntil);
}

export const verifyOtp: Callable<"verifyOtp"> = async (context, request) => {
  const { phone, code } = parseInput(schema, request.data);
  const outcome = await runInTransaction(context, (transactionContext) =>
    checkCode(transactionContext, phone, code),
  );
  if (outcome instanceof AppError) throw outcome;
  return { token: await context.auth.createCustomToken(outcome.id) };
};
