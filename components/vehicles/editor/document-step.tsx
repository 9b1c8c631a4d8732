import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentFields } from "@/components/documents/document-fields";
import { SubmitButton } from "@/components/forms/submit-button";
import { Button } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { hasDocumentInput } from "@/domain/vehicle-draft";
import { bindAction } from "@/hooks/use-action";
import { useCapture } from "@/hooks/use-capture";
import { useDocumentForm } from "@/hooks/use-document";
import type { VehicleDocumentKind } from "@/types/documents";
import { type StepProps, StepScreen } from "./step-screen";

export function DocumentStep({
  editor,
  kind,
}: StepProps & { kind: VehicleDocumentKind }): ReactNode {
  const { t } = useTranslation();
  const { draft, skipDocument } = editor;
  const form = useDocumentForm(draft, kind);
  const { fileKeys, convertingCount } = useCapture(draft, kind);
  const isAwaitingFirstPage = fileKeys.length === 0 && convertingCount > 0;
  const skip = bindAction(skipDocument, kind);
  return (
    <StepScreen
      editor={editor}
      footer={
        <SubmitButton
          form={form}
          label={t("editor.continue")}
          onSubmit={editor.openNextStep}
          isBusy={isAwaitingFirstPage}
        />
      }
    >
      <DocumentFields form={form} draft={draft} kind={kind} />
      {hasDocumentInput(draft, kind) && convertingCount === 0 ? (
        <ConfirmButton
          label={t("editor.skip")}
          message={t("editor.skipText")}
          variant="plain"
          action={skip}
        />
      ) : (
        <Button
          label={t("editor.skip")}
          variant="plain"
          disabled={convertingCount > 0}
          onPress={skip.run}
        />
      )}
    </StepScreen>
  );
}
