import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { LinkRow } from "@/components/ui/rows";
import { formatRupees } from "@/domain/format";
import { useBookingsAtRisk } from "@/hooks/use-bookings";
import type { OwnedDocument } from "@/types/documents";

/** Names the bookings and the fares that a document's expiry puts at risk. */
export function BookingsAtRisk({
  document,
  listsBookings = false,
}: {
  document: OwnedDocument;
  listsBookings?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const bookings = useBookingsAtRisk(document);
  if (bookings.length === 0) return null;
  const amount = bookings.reduce((total, { quotedFare }) => total + quotedFare, 0);
  return (
    <Notice tone="warning" text={t("document.atRisk", { count: bookings.length, amount })}>
      {listsBookings &&
        bookings.map(({ id, startAt, customerFirstName, quotedFare }) => (
          <LinkRow
            key={id}
            icon="calendar-outline"
            label={t("time.dateTime", { time: startAt })}
            hint={`${customerFirstName} · ${formatRupees(quotedFare)}`}
            onPress={() => router.navigate(`/bookings/${id}`)}
          />
        ))}
    </Notice>
  );
}
