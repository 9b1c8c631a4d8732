import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Caption } from "@/components/ui/text";
import { getDocumentFormPath } from "@/hooks/routes";
import { useUncoveredDocuments } from "@/hooks/use-booking-actions";
import type { Booking } from "@/types/bookings";

export function LapseWarnings({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  return useUncoveredDocuments(booking).map(
    ({ ownerId, state: { kind, lastDay, renewalStatus } }) => (
      <Notice
        key={kind}
        tone="warning"
        text={
          lastDay
            ? t("booking.lapseWarning", { kind, date: lastDay })
            : t("booking.invalidWarning", { kind })
        }
      >
        {renewalStatus === "under_review" ? (
          <Caption>{t("document.renewalInReview")}</Caption>
        ) : (
          <Button
            label={t("document.actions.renew", { kind })}
            variant="secondary"
            onPress={() => router.navigate(getDocumentFormPath(ownerId, kind))}
          />
        )}
      </Notice>
    ),
  );
}
