import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { useFileImports } from "@/hooks/use-capture";
import type { StepProps } from "./step-screen";

/** A file can be refused after the user has left its step, so the review names each one. */
export function RefusedFiles({ editor }: StepProps): ReactNode {
  const { t } = useTranslation();
  return useFileImports(editor.draft).map(({ section, error }, index) => {
    const step = editor.steps.find((candidate) => candidate === section);
    return (
      <ErrorNotice key={index} error={error}>
        {step && (
          <Button
            label={t("editor.openNamedStep", { step: t(`editor.steps.${step}`) })}
            variant="secondary"
            onPress={() => editor.openStep(step)}
          />
        )}
      </ErrorNotice>
    );
  });
}
