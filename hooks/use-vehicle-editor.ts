import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useSession } from "@/context/session-context";
import { getFileKeys, setFileKeys } from "@/domain/drafts";
import {
  type EditorStep,
  getBaseRevision,
  listEditorSteps,
  type VehicleSubmission,
} from "@/domain/vehicle-draft";
import { discardFiles, submitDraft } from "@/services/queue/unsent-work";
import type { VehicleDocumentKind } from "@/types/documents";
import type { Draft } from "@/types/drafts";
import { type Action, useAction } from "./use-action";
import { useDraft } from "./use-draft";
import { goBack, useBackHandler } from "./use-navigation";

export interface VehicleEditor {
  draft: Draft;
  isNew: boolean;
  steps: EditorStep[];
  step: EditorStep;
  openStep(step: EditorStep): void;
  openNextStep(): void;
  /** Closes the editor from its first step. The draft stays. */
  openPreviousStep(): void;
  /** Clears a document's input and continues without it. */
  skipDocument: Action<[kind: VehicleDocumentKind]>;
  submit: Action<[submission: VehicleSubmission]>;
}

export function useVehicleEditor(createInitialDraft: () => Draft): VehicleEditor {
  const session = useSession();
  const draft = useDraft(createInitialDraft);
  const steps = listEditorSteps(draft);
  const baseRevision = getBaseRevision(draft);

  function setStepIndex(stepIndex: number): void {
    void session.drafts.update(draft, (current) => ({ ...current, stepIndex }));
  }
  const openPreviousStep = (): void =>
    draft.stepIndex === 0 ? goBack() : setStepIndex(draft.stepIndex - 1);
  useBackHandler(openPreviousStep);

  const skipDocument = useAction(async (kind: VehicleDocumentKind) => {
    const { [kind]: skipped, ...forms } = draft.forms;
    await session.drafts.save(
      setFileKeys({ ...draft, forms, stepIndex: draft.stepIndex + 1 }, kind, []),
    );
    await discardFiles(session, getFileKeys(draft, kind));
  });

  const submit = useAction(async (submission: VehicleSubmission) => {
    const documents = submission.documents.map((document) => ({ ...document, id: randomUUID() }));
    const input = {
      ...submission,
      documents,
      requestId: randomUUID(),
      vehicleId: draft.id,
      baseRevision,
    };
    await submitDraft(session, { name: "saveVehicle", input, draft });
    if (baseRevision === 0) router.dismissTo("/vehicles");
    else goBack();
  });

  return {
    draft,
    isNew: baseRevision === 0,
    steps,
    step: steps[draft.stepIndex] ?? "details",
    openStep: (step) => setStepIndex(steps.indexOf(step)),
    openNextStep: () => setStepIndex(draft.stepIndex + 1),
    openPreviousStep,
    skipDocument,
    submit,
  };
}
