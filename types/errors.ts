import type { en } from "@/constants/translations/en";
import type { MessageParams } from "./common";

/** Codes are dictionary keys, so a code without a message does not compile. */
export type ErrorCode = keyof typeof en.errors;
export type ValidationCode = keyof typeof en.validation;

/** The serialisable part of an `AppError`; a function returns it as `error.details`. */
export interface ErrorDetails {
  code: ErrorCode;
  params: MessageParams;
}
