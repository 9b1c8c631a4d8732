import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { IconButton } from "@/components/ui/button";
import { SegmentMeter } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { goBack } from "@/hooks/use-navigation";
import type { VehicleEditor } from "@/hooks/use-vehicle-editor";

export interface StepProps {
  editor: VehicleEditor;
}

export function StepScreen({
  editor,
  footer,
  children,
}: PropsWithChildren<StepProps & { footer: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const { steps, step, draft } = editor;
  return (
    <Screen
      title={t(editor.isNew ? "vehicles.add" : "editor.editTitle")}
      onBack={editor.openPreviousStep}
      headerActions={<IconButton label={t("editor.finishLater")} icon="close" onPress={goBack} />}
      footer={footer}
    >
      <SegmentMeter
        segments={steps.map((_, index) => (index <= draft.stepIndex ? "pending" : null))}
        label={t("editor.progress", { number: draft.stepIndex + 1, total: steps.length })}
      />
      <Text variant="title" role="heading">
        {t(`editor.steps.${step}`)}
      </Text>
      {children}
    </Screen>
  );
}
