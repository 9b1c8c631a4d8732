import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { QueueItemCards } from "@/components/sync/queue-item-card";
import { BillCard } from "@/components/trips/bill-card";
import { ConflictNotice } from "@/components/trips/conflict-notice";
import { EndTripButton, PaymentButton, StartTripButton } from "@/components/trips/trip-buttons";
import { Button } from "@/components/ui/button";
import { Card, FeatureCard } from "@/components/ui/card";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { DetailRow } from "@/components/ui/rows";
import { useAccount } from "@/context/account-context";
import { canPartnerCancel, getBookingPhase, isPaymentDue } from "@/domain/bookings";
import { useQueuedTripActions } from "@/hooks/use-bookings";
import { useClock } from "@/hooks/use-clock";
import { usePhoneCall } from "@/hooks/use-links";
import type { Booking } from "@/types/bookings";
import { AssignDriverButton } from "./assign-driver-button";
import { BookingMap } from "./booking-map";
import { BookingChips, BookingSummary } from "./booking-summary";
import { LapseWarnings } from "./lapse-warnings";
import { ReasonButton } from "./reason-button";
import { RequestActions } from "./request-actions";

export function BookingDetails({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { partner } = useAccount();
  const phase = useClock((now) => getBookingPhase(booking, now));
  const isCancellable = useClock((now) => canPartnerCancel(booking, now));
  const refusedActions = useQueuedTripActions(booking.id).filter(
    ({ status }) => status === "refused",
  );
  const call = usePhoneCall(booking.maskedPhone);
  const canCall = phase === "upcoming" || phase === "ongoing" || isPaymentDue(booking);
  const canAssign = phase === "upcoming" && partner?.type === "fleet";

  const footers = {
    request: null,
    upcoming: <StartTripButton booking={booking} />,
    ongoing: <EndTripButton booking={booking} />,
    past: isPaymentDue(booking) && <PaymentButton booking={booking} />,
  };
  return (
    <Screen title={t("booking.title")} footer={refusedActions.length === 0 && footers[phase]}>
      <BookingChips booking={booking} />
      <QueueItemCards items={refusedActions} />
      {booking.reason !== null && booking.startedAt === null && (
        <Notice
          tone="neutral"
          text={t(`booking.closedBy.${booking.cancelledBy ?? "decline"}`, {
            reason: booking.reason,
          })}
        />
      )}
      <ConflictNotice booking={booking} />
      <BillCard booking={booking} />
      <FeatureCard>
        <BookingSummary booking={booking} />
        {phase === "request" && <RequestActions booking={booking} />}
      </FeatureCard>
      {phase === "upcoming" && <LapseWarnings booking={booking} />}
      <Card>
        <DetailRow label={t("booking.customer")} value={booking.customerFirstName} />
        {booking.driverName !== null && (
          <DetailRow label={t("booking.driver")} value={booking.driverName} />
        )}
        {canAssign && <AssignDriverButton booking={booking} />}
        {canCall && (
          <Button label={t("booking.call")} icon="call" variant="secondary" onPress={call.run} />
        )}
        <ErrorNotice error={call.error} />
      </Card>
      <BookingMap booking={booking} />
      {partner && isCancellable && (
        <ReasonButton
          functionName="cancelBooking"
          bookingId={booking.id}
          label={t("booking.cancel")}
        />
      )}
    </Screen>
  );
}
