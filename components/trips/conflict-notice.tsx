import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CallSupportButton } from "@/components/support/call-support-button";
import { describeTripFigures } from "@/components/sync/task-summary";
import { Notice } from "@/components/ui/notice";
import { Caption, Text } from "@/components/ui/text";
import type { Booking } from "@/types/bookings";

export function ConflictNotice({
  booking: { conflicts, duplicateActions },
}: {
  booking: Booking;
}): ReactNode {
  const { t } = useTranslation();
  if (conflicts.length === 0) return null;
  return (
    <Notice tone="warning" text={t("trip.conflictIntro")}>
      {conflicts.map((conflict) => (
        <Text key={conflict}>{t(`trip.conflicts.${conflict}`)}</Text>
      ))}
      {duplicateActions.map((action, index) => (
        <Caption
          key={index}
        >{`${t(`trip.steps.${action.type}`)}: ${describeTripFigures(t, action)}`}</Caption>
      ))}
      <CallSupportButton />
    </Notice>
  );
}
