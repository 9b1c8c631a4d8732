import { createI18n } from "@/domain/i18n";
import type { Language, MessageParams } from "@/types/common";
import type { SmsMessage, SmsTemplate } from "@/types/sms";

/** The length limit of one DLT variable. */
const MAX_VARIABLE_LENGTH = 30;

const TRIP_VARIABLES = ["{{plate, plate}}", "{{startAt, dateTime}}"];
const DOCUMENT_VARIABLES = ["{{owner}}", "{{kind, documentKind}}"];

/** What fills each template's slots, in order. */
export const SMS_VARIABLES: Record<SmsTemplate, string[]> = {
  otp: ["{{code}}"],
  request: TRIP_VARIABLES,
  cancellation: TRIP_VARIABLES,
  assignment: TRIP_VARIABLES,
  rejection: DOCUMENT_VARIABLES,
  final_warning: [...DOCUMENT_VARIABLES, "{{date, day}}", "{{finalWarningCount}}"],
  suspension: ["{{owner}}"],
  licence_expired: ["{{owner}}"],
};

const { interpolator } = createI18n("en").services;

export function createSmsMessage(
  template: SmsTemplate,
  language: Language,
  params: MessageParams,
): SmsMessage {
  const variables = SMS_VARIABLES[template].map((pattern) => {
    const value = interpolator.interpolate(pattern, params, language, {});
    // Intl writes non-breaking spaces, which would turn an English SMS into a costlier Unicode one.
    return [...value.replace(/\s/g, " ")].slice(0, MAX_VARIABLE_LENGTH).join("");
  });
  return { template, language, variables };
}
