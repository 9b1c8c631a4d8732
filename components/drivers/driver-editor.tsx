import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { DocumentFields } from "@/components/documents/document-fields";
import { InvalidFormNote, SubmitButton } from "@/components/forms/submit-button";
import { TextField } from "@/components/forms/text-field";
import { Screen } from "@/components/layout/screen";
import { DiscardDraftButton } from "@/components/sync/discard-draft-button";
import { Heading } from "@/components/ui/text";
import { nameSchema, phoneSchema } from "@/domain/schemas/fields";
import { useIsConverting } from "@/hooks/use-capture";
import { useDocumentForm } from "@/hooks/use-document";
import { useDraftForm } from "@/hooks/use-draft";
import { useNewDriver } from "@/hooks/use-drivers";
import type { DriverValues } from "@/types/drafts";

const schema = v.object({ name: nameSchema, phone: phoneSchema });

export function DriverEditor({ draftId }: { draftId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { draft, submit } = useNewDriver(draftId);
  const driverForm = useDraftForm(draft, "driver", schema, { name: "", phone: "" });
  const licenceForm = useDocumentForm(draft, "licence");
  const isConverting = useIsConverting(draft);

  function submitWithLicence(driver: DriverValues): Promise<unknown> {
    return licenceForm.handleSubmit((licence) => submit.run(driver, licence))();
  }

  return (
    <Screen
      title={t("drivers.add")}
      footer={
        <>
          <InvalidFormNote form={licenceForm} />
          <SubmitButton
            pointsToErrors={false}
            form={driverForm}
            label={t("drivers.save")}
            onSubmit={submitWithLicence}
            error={submit.error}
            isBusy={isConverting}
          />
        </>
      }
    >
      <TextField form={driverForm} name="name" label={t("drivers.name")} autoCapitalize="words" />
      <TextField
        form={driverForm}
        name="phone"
        label={t("signIn.phone")}
        hint={t("drivers.phoneHint")}
        inputMode="tel"
      />
      <Heading>{t("documentKinds.licence")}</Heading>
      <DocumentFields form={licenceForm} draft={draft} kind="licence" />
      <DiscardDraftButton draft={draft} />
    </Screen>
  );
}
