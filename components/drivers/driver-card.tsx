import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentActionButton } from "@/components/documents/document-action-button";
import { DocumentCard } from "@/components/documents/document-card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Note } from "@/components/ui/notice";
import { Column } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { getLicenceState } from "@/domain/drivers";
import { formatPhone } from "@/domain/identity";
import { bindAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-clock";
import { useFunction } from "@/hooks/use-function";
import type { Driver } from "@/types/accounts";

export function DriverCard({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const { id, name, phone, isOwner, isConfirmed } = driver;
  const licence = getLicenceState(driver, useToday());
  const removeDriver = bindAction(useFunction("removeDriver"), { driverId: id });
  const identity = (
    <Column>
      <Text variant="title">{isOwner ? t("drivers.owner", { name }) : name}</Text>
      <Caption>{formatPhone(phone)}</Caption>
    </Column>
  );
  return (
    <DocumentCard ownerId={id} state={licence} ownerLabel={identity} hidesAction>
      {!isConfirmed && <Note tone="neutral" text={t("drivers.unconfirmed")} />}
      <DocumentActionButton ownerId={id} state={licence} />
      {!isOwner && (
        <ConfirmButton
          label={t("drivers.remove")}
          message={t("drivers.removeText", { name })}
          variant="plain"
          action={removeDriver}
        />
      )}
    </DocumentCard>
  );
}
