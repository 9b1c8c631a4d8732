import * as v from "valibot";
import { SMS_VARIABLES } from "@/functions/notifications/sms-message";
import { SMS_TEMPLATES, type SmsMessage, type SmsTemplate } from "@/types/sms";

const VARIABLE_SLOT = "{#var#}";

interface Wording {
  id: string;
  text: string;
}

/** A language without a registered wording gets the English one. */
type Wordings = { en: Wording; hi?: Wording };

function createWordingsSchema(template: SmsTemplate): v.GenericSchema<Wordings> {
  const slotCount = SMS_VARIABLES[template].length;
  const wording = v.object({
    // A 19-digit id loses digits as a JSON number.
    id: v.string("must be a string"),
    text: v.pipe(
      v.string(),
      v.check(
        (text) => text.split(VARIABLE_SLOT).length === slotCount + 1,
        `must have ${slotCount} ${VARIABLE_SLOT} slots`,
      ),
    ),
  });
  return v.object({ en: wording, hi: v.optional(wording) });
}

const templateEntries = Object.fromEntries(
  SMS_TEMPLATES.map((template) => [template, createWordingsSchema(template)]),
);

const settingsSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty("is not set"),
  v.parseJson({}, "is not valid JSON"),
  v.object({
    url: v.pipe(v.string(), v.startsWith("https://", "must start with https://")),
    headers: v.record(v.string(), v.string()),
    encoding: v.picklist(["json", "form"]),
    body: v.record(v.string(), v.unknown()),
    /** Text that the response must contain, for a gateway that reports failure with status 200. */
    successText: v.optional(v.string(), ""),
    templates: v.object(templateEntries as Record<SmsTemplate, v.GenericSchema<Wordings>>),
  }),
);

type SmsSettings = v.InferOutput<typeof settingsSchema>;

export function parseSmsSettings(json: string): SmsSettings {
  // Valibot's default messages quote the value, which may be the gateway's key.
  const result = v.safeParse(settingsSchema, json, { message: "is missing or invalid" });
  if (result.success) return result.output;
  const problems = result.issues.map((issue) =>
    [v.getDotPath(issue), issue.message].filter(Boolean).join(" "),
  );
  throw new Error(`SMS_GATEWAY ${problems.join("; ")}`);
}

export function renderSms(
  templates: SmsSettings["templates"],
  { template, language, variables }: SmsMessage,
): Wording {
  const { id, text } = templates[template][language] ?? templates[template].en;
  return {
    id,
    text: text
      .split(VARIABLE_SLOT)
      .map((part, index) => part + (variables[index] ?? ""))
      .join(""),
  };
}
