import * as v from "valibot";
import type { Day } from "@/types/common";
import type { DocumentInput, DocumentKind, DocumentVersion } from "@/types/documents";
import type { DocumentValues, Draft, DraftSubject, FileSection } from "@/types/drafts";
import { formatDayInput } from "./calendar";
import { isApprovedOrExpired } from "./document-kinds";
import { hasEnded } from "./document-state";
import { copyDocumentInput } from "./document-versions";
import { createDocumentFormSchema } from "./schemas/document";

export const BLANK_DOCUMENT_VALUES: DocumentValues = {
  number: "",
  validityBasis: "printed",
  validFrom: "",
  printedExpiryDate: "",
  authorisationExpiryDate: "",
  permitKind: null,
};

export function createDraft(id: string, subject: DraftSubject): Draft {
  return { id, subject, stepIndex: 0, forms: {}, fileKeys: {}, pendingCapture: null };
}

export function getFileKeys(draft: Draft, section: FileSection): string[] {
  return draft.fileKeys[section] ?? [];
}

export function setFileKeys(draft: Draft, section: FileSection, fileKeys: string[]): Draft {
  return { ...draft, fileKeys: { ...draft.fileKeys, [section]: fileKeys } };
}

/** A renewal keeps everything but the dates and pages; a resubmission keeps those too. */
export function createDocumentDraft(
  subject: Extract<DraftSubject, { type: "document" }>,
  latest: DocumentVersion | null,
  today: Day,
): Draft {
  const { ownerId, kind } = subject;
  const draft = createDraft(`${ownerId}-${kind}`, subject);
  // Only the last digits of an Aadhaar are stored, and its pages are erased.
  if (!latest || kind === "aadhaar") return draft;

  const { number, permitKind, ...input } = copyDocumentInput(latest, latest.id);
  if (isApprovedOrExpired(latest.status) || hasEnded(latest, today)) {
    const validityBasis = input.validityBasis === "as_per_fitness" ? "as_per_fitness" : "printed";
    return {
      ...draft,
      forms: { [kind]: { ...BLANK_DOCUMENT_VALUES, number, permitKind, validityBasis } },
    };
  }
  const values: DocumentValues = {
    number,
    permitKind,
    validityBasis: input.validityBasis,
    validFrom: formatDayInput(input.validFrom),
    printedExpiryDate: formatDayInput(input.printedExpiryDate),
    authorisationExpiryDate: formatDayInput(input.authorisationExpiryDate),
  };
  return setFileKeys({ ...draft, forms: { [kind]: values } }, kind, input.pageKeys);
}

/** Creates the schema that turns a document's form values and the draft's pages into its input. */
export function createDraftDocumentSchema(
  draft: Draft,
  kind: DocumentKind,
  today: Day,
): v.GenericSchema<DocumentValues, Omit<DocumentInput, "id">> {
  return v.pipe(
    v.custom<DocumentValues>(() => true),
    // The version gets its own id when it is queued.
    v.transform((values): unknown => ({
      ...values,
      id: kind,
      kind,
      pageKeys: getFileKeys(draft, kind),
    })),
    createDocumentFormSchema(today),
  );
}
