import * as v from "valibot";
import { MAX_PAGES_PER_DOCUMENT } from "@/constants/limits";
import type { Day, Parsed } from "@/types/common";
import {
  DOCUMENT_KINDS,
  type DocumentInput,
  type DocumentKind,
  PERMIT_KINDS,
  VALIDITY_BASES,
  type ValidityBasis,
} from "@/types/documents";
import type { ValidationCode } from "@/types/errors";
import {
  ALTERNATIVE_BASES,
  getEffectiveExpiry,
  hasPrintedDates,
  isExemptionClaim,
} from "../document-kinds";
import { isPdfKey } from "../files";
import { parseAadhaar, parseGstin, parseLicence, parsePan } from "../identity";
import { normalizeInput } from "../text";
import {
  allowBlank,
  createParserSchema,
  daySchema,
  encodeMessage,
  fileKeySchema,
  idSchema,
} from "./fields";

/** Parses a document's number in the form that the server receives. */
export function parseDocumentNumber(kind: DocumentKind, text: string): Parsed<ValidationCode> {
  if (kind === "licence") return parseLicence(text);
  if (kind === "pan") return parsePan(text);
  if (kind === "gst") return parseGstin(text);
  if (kind === "aadhaar") {
    return /^\d{4}$/.test(text) ? { ok: true, value: text } : { ok: false, reason: "invalid" };
  }
  const value = normalizeInput(text).toUpperCase();
  return value === "" && kind !== "fitness" ? { ok: false, reason: "empty" } : { ok: true, value };
}

/** The schema of a field that does not apply: whatever a form still holds becomes `value`. */
function createConstantSchema<Value>(value: Value): v.GenericSchema<unknown, Value> {
  return v.pipe(
    v.unknown(),
    v.transform(() => value),
  );
}

const pageKeysSchema = v.pipe(
  v.array(fileKeySchema),
  v.minLength(1, encodeMessage("pages_missing")),
  v.maxLength(MAX_PAGES_PER_DOCUMENT, encodeMessage("too_many", { max: MAX_PAGES_PER_DOCUMENT })),
  v.check((keys) => keys.length === 1 || !keys.some(isPdfKey), encodeMessage("pdf_with_pages")),
);

/** The two rules that differ between a form and a function. */
interface DocumentRules {
  parseNumber(kind: DocumentKind, text: string): Parsed<ValidationCode>;
  expirySchema: v.GenericSchema<string>;
}

type DocumentSchema = v.GenericSchema<unknown, DocumentInput>;

function createVariantSchema(
  kind: DocumentKind,
  basis: ValidityBasis,
  rules: DocumentRules,
): DocumentSchema {
  const nullSchema = createConstantSchema(null);
  const isClaim = isExemptionClaim(basis);
  const hasDates = hasPrintedDates(kind, basis);
  const isPrintedPermit = kind === "permit" && hasDates;
  return v.pipe(
    v.strictObject({
      id: idSchema,
      kind: v.literal(kind),
      validityBasis: v.picklist(["printed", ALTERNATIVE_BASES[kind] ?? "printed"]),
      number:
        isClaim || kind === "rc"
          ? createConstantSchema("")
          : createParserSchema((text) => rules.parseNumber(kind, text)),
      validFrom: hasDates ? allowBlank(daySchema) : nullSchema,
      printedExpiryDate: hasDates ? rules.expirySchema : nullSchema,
      authorisationExpiryDate: isPrintedPermit ? allowBlank(rules.expirySchema) : nullSchema,
      permitKind: isPrintedPermit
        ? v.picklist(PERMIT_KINDS, encodeMessage("not_chosen"))
        : nullSchema,
      pageKeys: isClaim ? createConstantSchema<string[]>([]) : pageKeysSchema,
    }),
    v.forward(
      v.check(
        (input) => input.validFrom === null || input.validFrom <= (getEffectiveExpiry(input) ?? ""),
        encodeMessage("starts_after_expiry"),
      ),
      ["validFrom"],
    ),
  );
}

const variantKeySchema = v.fallback(
  v.object({
    kind: v.picklist(DOCUMENT_KINDS),
    validityBasis: v.fallback(v.picklist(VALIDITY_BASES), "printed"),
  }),
  // The RC variant reports an unknown `kind` as an issue.
  { kind: "rc", validityBasis: "printed" },
);

function createDocumentSchema(rules: DocumentRules): DocumentSchema {
  return v.lazy((input) => {
    const { kind, validityBasis } = v.parse(variantKeySchema, input);
    return createVariantSchema(kind, validityBasis, rules);
  });
}

/** For functions. They check expiry in `appendVersion`, after recognising a repeated call. */
export const documentSchema = createDocumentSchema({
  parseNumber: parseDocumentNumber,
  expirySchema: daySchema,
});

/** For forms. It takes the full Aadhaar number and outputs only the last 4 digits. */
export function createDocumentFormSchema(today: Day): DocumentSchema {
  return createDocumentSchema({
    parseNumber: (kind, text) =>
      kind === "aadhaar" ? parseAadhaar(text) : parseDocumentNumber(kind, text),
    expirySchema: v.pipe(
      daySchema,
      v.minValue(today, ({ input }) => encodeMessage("date_passed", { date: input })),
    ),
  });
}
