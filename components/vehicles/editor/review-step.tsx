import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeDayCount } from "@/components/ui/relative-day";
import { Button } from "@/components/ui/button";
import { Card, FeatureCard } from "@/components/ui/card";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { Plate } from "@/components/ui/plate";
import { LinkRow } from "@/components/ui/rows";
import { Skeleton } from "@/components/layout/load-status";
import { countDaysBetween } from "@/domain/calendar";
import { getEffectiveExpiry } from "@/domain/document-kinds";
import {
  hasDocumentInput,
  parseVehicleDraft,
  type VehicleSubmission,
} from "@/domain/vehicle-draft";
import { useIsConverting } from "@/hooks/use-capture";
import { useToday } from "@/hooks/use-clock";
import type { Day } from "@/types/common";
import { VEHICLE_DOCUMENT_KINDS } from "@/types/documents";
import { describeDetails } from "../vehicle-summary";
import { RefusedFiles } from "./refused-files";
import { type StepProps, StepScreen } from "./step-screen";

function describeDocument(
  t: TFunction,
  document: VehicleSubmission["documents"][number],
  today: Day,
): string {
  if (document.validityBasis !== "printed")
    return t(`documentForm.bases.${document.validityBasis}`);
  const date = getEffectiveExpiry(document) ?? today;
  return t("document.validUntil", {
    date,
    relative: describeDayCount(t, countDaysBetween(today, date)),
  });
}

function SubmissionSummary({
  editor,
  submission,
}: StepProps & { submission: VehicleSubmission }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { details, ac, photoKeys, documents } = submission;
  return (
    <>
      <FeatureCard>
        <Plate plate={details.regNumber} isLarge />
        <LinkRow
          icon="car-outline"
          label={details.makeModel}
          hint={describeDetails(t, details, ac)}
          onPress={() => editor.openStep("details")}
        />
        <LinkRow
          icon="images-outline"
          label={t("editor.photoCount", { count: photoKeys.length })}
          onPress={() => editor.openStep("photos")}
        />
      </FeatureCard>
      {editor.isNew && (
        <Card>
          {VEHICLE_DOCUMENT_KINDS.map((kind) => {
            const document = documents.find((candidate) => candidate.kind === kind);
            return (
              <LinkRow
                key={kind}
                icon={document ? "checkmark-circle" : "ellipse-outline"}
                label={t(`documentKinds.${kind}`)}
                hint={document ? describeDocument(t, document, today) : t("editor.notAdded")}
                onPress={() => editor.openStep(kind)}
              />
            );
          })}
        </Card>
      )}
      {editor.isNew && documents.length < VEHICLE_DOCUMENT_KINDS.length && (
        <Notice tone="warning" text={t("editor.incomplete")} />
      )}
    </>
  );
}

export function ReviewStep({ editor }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { draft, submit } = editor;
  const result = parseVehicleDraft(draft, useToday());

  if (useIsConverting(draft)) {
    return (
      <StepScreen editor={editor} footer={null}>
        <Skeleton cardCount={2} />
      </StepScreen>
    );
  }
  if ("invalidStep" in result) {
    const isRcMissing = result.invalidStep === "rc" && !hasDocumentInput(draft, "rc");
    return (
      <StepScreen
        editor={editor}
        footer={
          <Button
            label={t("editor.openStep")}
            onPress={() => editor.openStep(result.invalidStep)}
          />
        }
      >
        <Notice
          tone="danger"
          text={
            isRcMissing
              ? t("errors.rc_required")
              : t("editor.invalidStep", { step: t(`editor.steps.${result.invalidStep}`) })
          }
        />
      </StepScreen>
    );
  }
  const footer = (
    <>
      <ErrorNotice error={submit.error} />
      <Button
        label={t("editor.save")}
        isBusy={submit.isRunning}
        onPress={() => submit.run(result)}
      />
    </>
  );
  return (
    <StepScreen editor={editor} footer={footer}>
      <RefusedFiles editor={editor} />
      <SubmissionSummary editor={editor} submission={result} />
    </StepScreen>
  );
}
