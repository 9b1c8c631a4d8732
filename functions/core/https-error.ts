import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";
import { AppError, getErrorDetails } from "@/domain/app-error";
import type { ErrorCode } from "@/types/errors";
import { logFailure } from "./log";

const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: "unauthenticated",
  forbidden: "permission-denied",
  not_found: "not-found",
  invalid_input: "invalid-argument",
  rate_limited: "resource-exhausted",
  upload_quota_exceeded: "resource-exhausted",
  otp_locked: "resource-exhausted",
  sms_unavailable: "unavailable",
  internal: "internal",
};

/** Converts an error for the callable protocol. An unexpected one is logged and not revealed. */
export function toHttpsError(functionName: string, error: unknown): HttpsError {
  const details = getErrorDetails(error);
  const status = STATUS_BY_CODE[details.code] ?? "failed-precondition";
  if (error instanceof AppError) return new HttpsError(status, error.message, details);
  logFailure(`${functionName} failed`, error);
  return new HttpsError(status, "internal error", details);
}
