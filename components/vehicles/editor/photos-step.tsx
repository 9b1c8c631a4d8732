import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { FileField } from "@/components/media/file-field";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { MAX_PHOTOS_PER_VEHICLE } from "@/constants/limits";
import { photoKeysSchema } from "@/domain/schemas/vehicle";
import { useCapture } from "@/hooks/use-capture";
import { type StepProps, StepScreen } from "./step-screen";

export function PhotosStep({ editor }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { fileKeys, convertingCount } = useCapture(editor.draft, "photos");
  const [errorMessage, setErrorMessage] = useState<string>();

  function continueIfValid(): void {
    const { issues } = v.safeParse(photoKeysSchema, fileKeys);
    // Photos that are still being converted are checked in the review step.
    if (issues && convertingCount === 0) setErrorMessage(issues[0].message);
    else editor.openNextStep();
  }

  return (
    <StepScreen
      editor={editor}
      footer={<Button label={t("editor.continue")} onPress={continueIfValid} />}
    >
      <Text color="secondary">{t("editor.photosGuide", { max: MAX_PHOTOS_PER_VEHICLE })}</Text>
      <FileField draft={editor.draft} section="photos" missingMessage={errorMessage} />
    </StepScreen>
  );
}
