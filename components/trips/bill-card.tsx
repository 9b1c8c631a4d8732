import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider } from "@/components/ui/card";
import { Note } from "@/components/ui/notice";
import { DetailRow } from "@/components/ui/rows";
import { Row } from "@/components/ui/stack";
import { Caption, Heading, Text } from "@/components/ui/text";
import { useAccount } from "@/context/account-context";
import { formatRupees } from "@/domain/format";
import type { Booking } from "@/types/bookings";

/** Renders nothing until the trip has ended. */
export function BillCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { partner } = useAccount();
  const { billLines, finalAmount, odoStart, odoEnd, firstOdoStart, paymentMethod } = booking;
  const upiId = partner ? partner.upiId : booking.upiId;
  if (finalAmount === null) return null;
  return (
    <Card testID="bill">
      <Heading>{t("bill.title")}</Heading>
      <Caption>{t("bill.odometer", { odoStart, odoEnd })}</Caption>
      {firstOdoStart !== odoStart && (
        <Caption>{t("bill.firstReading", { reading: firstOdoStart })}</Caption>
      )}
      {billLines.map(({ kind, quantity, rate, amount }) => (
        <DetailRow
          key={kind}
          label={t(`bill.lines.${kind}`, { quantity, rate })}
          value={formatRupees(amount)}
        />
      ))}
      <Divider />
      <Row spreads wraps>
        <Text variant="heading">{t("bill.total")}</Text>
        <Text variant="display" color="primary" testID="bill-total">
          {formatRupees(finalAmount)}
        </Text>
      </Row>
      <Caption>{t("fares.included")}</Caption>
      {paymentMethod && (
        <Note tone="good" text={t("bill.paid", { method: t(`paymentMethods.${paymentMethod}`) })} />
      )}
      {!paymentMethod && upiId !== null && <DetailRow label={t("settings.upiId")} value={upiId} />}
    </Card>
  );
}
