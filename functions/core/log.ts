import * as logger from "firebase-functions/logger";

/** Logs only the stack. An error object can hold a request body with a code or a phone number. */
export function logFailure(message: string, error: unknown): void {
  logger.error(message, { cause: error instanceof Error ? error.stack : typeof error });
}
