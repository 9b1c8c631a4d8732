import type { MessageParams } from "@/types/common";
import type { ErrorCode, ErrorDetails } from "@/types/errors";

/** An expected failure. Users see the translation of `code`; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly params: MessageParams;

  constructor(code: ErrorCode, message: string, params: MessageParams = {}) {
    super(message);
    this.name = "AppError";
    this.code = code;
    this.params = params;
  }
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof AppError
    ? { code: error.code, params: error.params }
    : { code: "internal", params: {} };
}
