import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Plate } from "@/components/ui/plate";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { parsePlate } from "@/domain/plate";
import { getDraftPath } from "@/hooks/routes";
import type { Draft } from "@/types/drafts";
import { DiscardDraftButton } from "./discard-draft-button";

function describeDraft(t: TFunction, { subject }: Draft): string {
  switch (subject.type) {
    case "vehicle":
      return t("vehicles.newVehicle");
    case "document":
      return `${t(`documentKinds.${subject.kind}`)} · ${subject.ownerLabel}`;
    case "driver":
      return t("drivers.add");
    case "ticket":
      return t("support.newTicket");
    case "profile":
      return t("profile.setupTitle");
  }
}

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const plate = parsePlate(draft.forms.vehicle?.regNumber ?? "");
  return (
    <Card testID={`${draft.subject.type}-draft`}>
      <Row spreads wraps>
        {plate.ok ? (
          <Plate plate={plate.value} />
        ) : (
          <Text variant="heading">{describeDraft(t, draft)}</Text>
        )}
        <Chip tone="warning" label={t("sync.unsent")} />
      </Row>
      <Row wraps>
        <Button
          grows
          label={t("common.continue")}
          variant="secondary"
          onPress={() => router.navigate(getDraftPath(draft))}
        />
        <DiscardDraftButton draft={draft} closesScreen={false} />
      </Row>
    </Card>
  );
}
