import * as v from "valibot";
import { MAX_AMOUNT_RUPEES, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from "@/constants/limits";
import type { MessageParams, Parsed } from "@/types/common";
import type { ValidationCode } from "@/types/errors";
import { parseAmount } from "../amount";
import { parseDay } from "../calendar";
import { parsePhone } from "../identity";
import { parsePlate } from "../plate";
import { normalizeFreeText, normalizeInput, normalizeName } from "../text";

// Each schema accepts text as typed and also its own output, so forms and functions share it.
// Unicode normalisation can lengthen text, so length limits apply both before and after it.

export interface ValidationMessage {
  code: ValidationCode;
  params: MessageParams;
}

/** Encodes a translatable message as the string that a schema issue carries. */
export function encodeMessage(code: ValidationCode, params: MessageParams = {}): string {
  return JSON.stringify({ code, params });
}

/** Decodes the result of `encodeMessage`. Valibot's default messages become `invalid`. */
export function decodeMessage(message: string): ValidationMessage {
  return message.startsWith("{") ? JSON.parse(message) : { code: "invalid", params: {} };
}

export const REQUIRED_MESSAGE = encodeMessage("empty");

function limitLength(max: number): v.MaxLengthAction<string, number, string> {
  return v.maxLength(max, encodeMessage("too_long", { max }));
}

export const shortStringSchema = v.pipe(v.string(), limitLength(MAX_NAME_LENGTH));

export function createParserSchema(
  parse: (text: string) => Parsed<ValidationCode>,
): v.GenericSchema<string> {
  return v.pipe(
    shortStringSchema,
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const parsed = parse(dataset.value);
      if (parsed.ok) return parsed.value;
      addIssue({ message: encodeMessage(parsed.reason) });
      return NEVER;
    }),
    limitLength(MAX_NAME_LENGTH),
  );
}

/** Makes a field optional: blank text and null both become null. */
export function allowBlank<Input, Output>(
  schema: v.GenericSchema<Input, Output>,
): v.GenericSchema<Input | null, Output | null> {
  return v.pipe(
    v.custom<Input | null>(() => true),
    v.transform((input) =>
      typeof input === "string" && normalizeInput(input) === "" ? null : input,
    ),
    v.nullable(schema),
  );
}

type NumberSchema = v.GenericSchema<string | number, number>;

function createDecimalSchema(min: number, max: number): NumberSchema {
  const rangeMessage = encodeMessage("out_of_range", { min, max });
  return v.pipe(
    v.union([v.string(), v.number()]),
    v.transform(String),
    createParserSchema(parseAmount),
    v.transform(Number),
    v.minValue(min, rangeMessage),
    v.maxValue(max, rangeMessage),
  );
}

export function createIntegerSchema(min: number, max: number): NumberSchema {
  return v.pipe(createDecimalSchema(min, max), v.integer(encodeMessage("not_whole")));
}

export const rupeesSchema = createDecimalSchema(0, MAX_AMOUNT_RUPEES);

export const nameSchema = v.pipe(
  shortStringSchema,
  v.transform(normalizeName),
  limitLength(MAX_NAME_LENGTH),
  v.nonEmpty(REQUIRED_MESSAGE),
);

export const optionalTextSchema = v.pipe(
  v.string(),
  limitLength(MAX_TEXT_LENGTH),
  v.transform(normalizeFreeText),
  limitLength(MAX_TEXT_LENGTH),
);
export const textSchema = v.pipe(optionalTextSchema, v.nonEmpty(REQUIRED_MESSAGE));

export const phoneSchema = createParserSchema(parsePhone);
export const plateSchema = createParserSchema(parsePlate);
export const daySchema = createParserSchema(parseDay);

/** Ids have no `/`, which would change a Firestore path, and no `_`, which joins composite keys. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,100}$/));
/** Shorter than `idSchema`, because the server derives record ids from it. */
export const requestIdSchema = v.pipe(idSchema, v.maxLength(64));
export const fileKeySchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,100}\.(jpg|pdf)$/));
export const imageKeySchema = v.pipe(fileKeySchema, v.endsWith(".jpg"));

export const timeSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(Date.UTC(2100, 0)),
);
