import { randomInt } from "node:crypto";
import * as v from "valibot";
import { OTP_LENGTH } from "@/constants/limits";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import { AppError } from "@/domain/app-error";
import { phoneSchema } from "@/domain/schemas/fields";
import { LANGUAGES } from "@/types/common";
import { type Callable, parseInput } from "../core/callable";
import { logFailure } from "../core/log";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import { createSmsMessage } from "../notifications/sms-message";
import { assertUnlocked, hashWithSecret } from "./otp-challenge";
import { hashPhone } from "./phone-numbers";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_DELAY_MS = 30 * SECOND_MS;
const PHONE_LIMIT: RateLimit = {
  name: "otpSendsPerPhone",
  max: 5,
  windowMs: HOUR_MS,
  errorCode: "rate_limited",
};
// Mobile networks put many subscribers behind one address.
const ADDRESS_LIMIT: RateLimit = { ...PHONE_LIMIT, name: "otpSendsPerAddress", max: 200 };

const schema = v.strictObject({
  phone: phoneSchema,
  language: v.optional(v.picklist(LANGUAGES), "en"),
});

/** Shortens an IPv6 address to its /64 prefix, since a subscriber can use every address in it. */
function getNetworkPrefix(address: string): string {
  const isIpv4 = address.includes(".");
  return isIpv4 ? address : address.replace(/::.*/, "").split(":").slice(0, 4).join(":");
}

export const requestOtp: Callable<"requestOtp"> = async (context, request) => {
  const { database, sms, now } = context;
  const { phone, language } = parseInput(schema, request.data);
  const phoneHash = hashPhone(phone);
  const addressHash = hashWithSecret(context, getNetworkPrefix(request.clientAddress));
  const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, "0");

  const { resendAt, isRepeat } = await database.runTransaction(async (transaction) => {
    const previous = await transaction.get("otpChallenges", phoneHash);
    assertUnlocked(previous, now);
    // A retry after a lost reply must not invalidate the code that is on its way.
    if (previous?.codeHash && previous.resendAt > now)
      return { resendAt: previous.resendAt, isRepeat: true };

    await consumeRateLimit(context, transaction, ADDRESS_LIMIT, addressHash);
    await consumeRateLimit(context, transaction, PHONE_LIMIT, phoneHash);
    transaction.set("otpChallenges", phoneHash, {
      codeHash: hashWithSecret(context, phone, code),
      expiresAt: now + CODE_LIFETIME_MS,
      resendAt: now + RESEND_DELAY_MS,
      failedAttemptCount: previous?.failedAttemptCount ?? 0,
      lockedUntil: 0,
      deleteAt: new Date(now + DAY_MS),
    });
    return { resendAt: now + RESEND_DELAY_MS, isRepeat: false };
  });
  if (isRepeat) return { resendAt };

  try {
    // The outbox is not used, because it would store the code.
    await sms.send(phone, createSmsMessage("otp", language, { code }));
  } catch (error) {
    logFailure("sending an OTP failed", error);
    await database.merge("otpChallenges", phoneHash, { resendAt: now });
    throw new AppError("sms_unavailable", "the SMS gateway did not accept the message");
  }
  return { resendAt };
};
