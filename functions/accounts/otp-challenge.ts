import { createHmac } from "node:crypto";
import { AppError } from "@/domain/app-error";
import type { EpochMs } from "@/types/common";
import type { OtpChallenge } from "../core/collections";
import type { Context } from "../core/context";

export function hashWithSecret(context: Context, ...parts: string[]): string {
  return createHmac("sha256", context.getOtpSecret()).update(parts.join(":")).digest("hex");
}

export function createLockError(lockedUntil: EpochMs): AppError {
  return new AppError("otp_locked", `phone is locked until ${lockedUntil}`, {
    retryAt: lockedUntil,
  });
}

export function assertUnlocked(challenge: OtpChallenge | null, now: EpochMs): void {
  if (challenge && challenge.lockedUntil > now) throw createLockError(challenge.lockedUntil);
}
