import type { Language } from "./common";

export const SMS_TEMPLATES = [
  "otp",
  "request",
  "cancellation",
  "assignment",
  "rejection",
  "final_warning",
  "suspension",
  "licence_expired",
] as const;
export type SmsTemplate = (typeof SMS_TEMPLATES)[number];

/** Indian networks deliver only registered (DLT) wordings, so a message names a template. */
export interface SmsMessage {
  template: SmsTemplate;
  language: Language;
  /** The values of the template's `{#var#}` slots, in order. */
  variables: string[];
}

export interface SmsService {
  /** `phone` has 10 digits. Rejects if the gateway does not accept the message. */
  send(phone: string, message: SmsMessage): Promise<void>;
}
