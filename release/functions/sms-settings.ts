import * as v from "valibot";
import { SMS_VARIABLES } from "@/functions/notifications/sms-message";
import { SMS_TEMPLATES, type SmsMessage, type SmsTemplate } from "@/types/sms";

const VARIABLE_SLOT = "{#var#}";
const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;
const PLACEHOLDERS = ["phone", "text", "templateId", "isUnicode"] as const;

type Placeholder = (typeof PLACEHOLDERS)[number];

interface Wording {
  id: string;
  text: string;
}

/** A language without a registered wording gets the English one. */
type Wordings = { en: Wording; hi?: Wording };

function refuseExampleValue<Value>(): v.CheckAction<Value, string> {
  return v.check(
    (value) => !/\bREPLACE\b/.test(JSON.stringify(value)),
    "still has the example value REPLACE",
  );
}

function createWordingsSchema(template: SmsTemplate): v.GenericSchema<Wordings> {
  const slotCount = SMS_VARIABLES[template].length;
  const wording = v.strictObject({
    // A 19-digit id loses digits as a JSON number.
    id: v.pipe(
      v.string("must be a string"),
      v.trim(),
      v.nonEmpty("is empty"),
      refuseExampleValue(),
    ),
    text: v.pipe(
      v.string(),
      v.check(
        (text) => text.split(VARIABLE_SLOT).length === slotCount + 1,
        `must have ${slotCount} ${VARIABLE_SLOT} slots`,
      ),
    ),
  });
  return v.strictObject({ en: wording, hi: v.optional(wording) });
}

const templateEntries = Object.fromEntries(
  SMS_TEMPLATES.map((template) => [template, createWordingsSchema(template)]),
);

const headerValueSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty("is empty"),
  v.regex(/^[ -~]*$/, "has a non-ASCII character, such as a no-break space"),
  refuseExampleValue(),
);

function listPlaceholders(body: object): string[] {
  return [...JSON.stringify(body).matchAll(PLACEHOLDER_PATTERN)].map(([, name = ""]) => name);
}

function hasRoundedNumber(value: unknown): boolean {
  if (typeof value === "number") return value > Number.MAX_SAFE_INTEGER;
  return typeof value === "object" && value !== null && Object.values(value).some(hasRoundedNumber);
}

const bodySchema = v.pipe(
  v.record(v.string(), v.unknown()),
  v.check((body) => listPlaceholders(body).includes("phone"), "must contain {phone}"),
  v.check((body) => listPlaceholders(body).includes("text"), "must contain {text}"),
  v.check(
    (body) => v.is(v.array(v.picklist(PLACEHOLDERS)), listPlaceholders(body)),
    `has a placeholder other than ${PLACEHOLDERS.join(", ")}`,
  ),
  v.check((body) => !hasRoundedNumber(body), "has a long number that must be in quotes"),
  refuseExampleValue(),
);

/** Keeps only the position from the parser's message, which can quote the gateway's key. */
function describeJsonIssue({ received }: v.BaseIssue<unknown>): string {
  const position = / at position \d+/.exec(received)?.[0] ?? "";
  return `is not valid JSON${position} (comments and trailing commas are not allowed)`;
}

const settingsSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty("is not set"),
  v.parseJson({}, describeJsonIssue),
  v.strictObject({
    url: v.pipe(v.string(), v.trim(), v.startsWith("https://", "must start with https://")),
    headers: v.optional(v.record(v.string(), headerValueSchema), {}),
    encoding: v.pipe(
      v.string(),
      v.trim(),
      v.toLowerCase(),
      v.picklist(["json", "form"], "must be json or form"),
    ),
    body: bodySchema,
    /** Text that the response must contain, for a gateway that reports failure with status 200. */
    successText: v.optional(v.string(), ""),
    templates: v.strictObject(templateEntries as Record<SmsTemplate, v.GenericSchema<Wordings>>),
  }),
);

export type SmsSettings = v.InferOutput<typeof settingsSchema>;

/** Replaces Valibot's default messages, which quote the value. */
function describeIssue({ expected, input }: v.BaseIssue<unknown>): string {
  if (expected === "never") return "is not a known setting";
  return input === undefined ? "is missing" : `must be of type ${expected}`;
}

export function parseSmsSettings(json: string): SmsSettings {
  const result = v.safeParse(settingsSchema, json, { message: describeIssue });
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

/** Replaces each `{name}` in the strings of `body` in one pass, so a value is never read as a placeholder. */
export function fillBody(body: SmsSettings["body"], values: Record<Placeholder, string>): object {
  return JSON.parse(JSON.stringify(body), (_, value: unknown) =>
    typeof value === "string"
      ? value.replace(PLACEHOLDER_PATTERN, (_match, name: Placeholder) => values[name])
      : value,
  );
}
