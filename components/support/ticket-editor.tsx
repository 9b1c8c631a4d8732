import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { ChoiceField } from "@/components/forms/choice-field";
import { SubmitButton } from "@/components/forms/submit-button";
import { TextField } from "@/components/forms/text-field";
import { Screen } from "@/components/layout/screen";
import { FileField } from "@/components/media/file-field";
import { DiscardDraftButton } from "@/components/sync/discard-draft-button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { encodeMessage, textSchema } from "@/domain/schemas/fields";
import { useIsConverting } from "@/hooks/use-capture";
import { useDraftForm } from "@/hooks/use-draft";
import { useNewTicket } from "@/hooks/use-support";
import { TICKET_TOPICS } from "@/types/support";

const schema = v.object({
  topic: v.picklist(TICKET_TOPICS, encodeMessage("not_chosen")),
  text: textSchema,
});

export function TicketEditor({ disputedPlate }: { disputedPlate: string | null }): ReactNode {
  const { t } = useTranslation();
  const { draft, submit } = useNewTicket(disputedPlate);
  const form = useDraftForm(draft, "ticket", schema, {
    topic: disputedPlate ? "documents" : null,
    text: "",
  });
  const isConverting = useIsConverting(draft);
  return (
    <Screen
      title={t("support.newTicket")}
      footer={
        <SubmitButton
          form={form}
          label={t("support.send")}
          onSubmit={submit.run}
          error={submit.error}
          isBusy={isConverting}
        />
      }
    >
      {disputedPlate === null ? (
        <ChoiceField
          form={form}
          name="topic"
          label={t("support.topic")}
          options={TICKET_TOPICS}
          getOptionLabel={(topic) => t(`support.topics.${topic}`)}
        />
      ) : (
        <Notice tone="neutral" text={t("support.disputeGuide", { plate: disputedPlate })} />
      )}
      <TextField form={form} name="text" label={t("support.text")} multiline autoCorrect />
      <Text variant="label">{t("support.photo")}</Text>
      <FileField draft={draft} section="ticket" />
      <DiscardDraftButton draft={draft} />
    </Screen>
  );
}
