import * as v from "valibot";
import type { Day } from "@/types/common";
import {
  type DocumentInput,
  VEHICLE_DOCUMENT_KINDS,
  type VehicleDocumentKind,
} from "@/types/documents";
import type { Draft, VehicleValues } from "@/types/drafts";
import type { Vehicle, VehicleDetails } from "@/types/vehicles";
import {
  BLANK_DOCUMENT_VALUES,
  createDraft,
  createDraftDocumentSchema,
  getFileKeys,
  setFileKeys,
} from "./drafts";
import { isExemptionClaim } from "./document-kinds";
import { formatPlate } from "./plate";
import { createVehicleDetailsSchema, photoKeysSchema } from "./schemas/vehicle";

export type EditorStep = "details" | "photos" | VehicleDocumentKind | "review";

export const BLANK_VEHICLE_VALUES: VehicleValues = {
  regNumber: "",
  category: null,
  makeModel: "",
  year: "",
  seats: "",
  ac: true,
};

export function getBaseRevision({ subject }: Draft): number {
  return subject.type === "vehicle" ? subject.baseRevision : 0;
}

/** A saved vehicle's documents are sent one by one from its page, so an edit has no steps for them. */
export function listEditorSteps(draft: Draft): EditorStep[] {
  const documentSteps = getBaseRevision(draft) === 0 ? VEHICLE_DOCUMENT_KINDS : [];
  return ["details", "photos", ...documentSteps, "review"];
}

/** `template` is a vehicle whose make, category, seats and AC are copied. */
export function createNewVehicleDraft(vehicleId: string, template: Vehicle | null): Draft {
  const draft = createDraft(vehicleId, { type: "vehicle", vehicleId, baseRevision: 0 });
  if (!template) return draft;
  const { category, makeModel, seats, ac } = template;
  return {
    ...draft,
    forms: { vehicle: { ...BLANK_VEHICLE_VALUES, category, makeModel, seats: String(seats), ac } },
  };
}

export function createVehicleEditDraft(vehicle: Vehicle): Draft {
  const { regNumber, category, makeModel, year, seats } = vehicle.pendingDetails ?? vehicle;
  const values = {
    regNumber: formatPlate(regNumber),
    category,
    makeModel,
    year: String(year),
    seats: String(seats),
    ac: vehicle.ac,
  };
  const draft = createDraft(vehicle.id, {
    type: "vehicle",
    vehicleId: vehicle.id,
    baseRevision: vehicle.revision,
  });
  return setFileKeys({ ...draft, forms: { vehicle: values } }, "photos", vehicle.photoKeys);
}

export function createVehicleFormSchema(
  today: Day,
): v.GenericSchema<VehicleValues, VehicleDetails> {
  return v.pipe(
    v.custom<VehicleValues>(() => true),
    v.transform(({ ac, ...details }): unknown => details),
    createVehicleDetailsSchema(today),
  );
}

/** A document with no input is left for later; one with any input must be complete. */
export function hasDocumentInput(draft: Draft, kind: VehicleDocumentKind): boolean {
  const { validityBasis, ...fields } = draft.forms[kind] ?? BLANK_DOCUMENT_VALUES;
  return (
    validityBasis !== "printed" ||
    Object.values(fields).some(Boolean) ||
    getFileKeys(draft, kind).length > 0
  );
}

export interface VehicleSubmission {
  details: VehicleDetails;
  ac: boolean;
  photoKeys: string[];
  documents: Omit<DocumentInput, "id">[];
}

/** Parses every step, or names the first one that is invalid. */
export function parseVehicleDraft(
  draft: Draft,
  today: Day,
): VehicleSubmission | { invalidStep: EditorStep } {
  const values = draft.forms.vehicle ?? BLANK_VEHICLE_VALUES;
  const details = v.safeParse(createVehicleFormSchema(today), values);
  if (!details.success) return { invalidStep: "details" };
  const photoKeys = getFileKeys(draft, "photos");
  if (!v.is(photoKeysSchema, photoKeys)) return { invalidStep: "photos" };

  const documents: VehicleSubmission["documents"] = [];
  for (const kind of VEHICLE_DOCUMENT_KINDS.filter((candidate) =>
    hasDocumentInput(draft, candidate),
  )) {
    const document = v.safeParse(
      createDraftDocumentSchema(draft, kind, today),
      draft.forms[kind] ?? BLANK_DOCUMENT_VALUES,
    );
    if (!document.success) return { invalidStep: kind };
    documents.push(document.output);
  }
  const needsRc = documents.some(({ validityBasis }) => isExemptionClaim(validityBasis));
  if (needsRc && !hasDocumentInput(draft, "rc")) return { invalidStep: "rc" };
  return { details: details.output, ac: values.ac, photoKeys, documents };
}
