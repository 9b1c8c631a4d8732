import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ErrorNotice, Note } from "@/components/ui/notice";
import { Row } from "@/components/ui/stack";
import { SECOND_MS } from "@/constants/time";
import { useBookingFunction } from "@/hooks/use-booking-actions";
import { useClock } from "@/hooks/use-clock";
import type { Booking } from "@/types/bookings";
import type { EpochMs } from "@/types/common";
import { LapseWarnings } from "./lapse-warnings";
import { ReasonButton } from "./reason-button";

const URGENT_SECONDS = 120;

/** The only part of a request that renders every second. */
function Countdown({ respondBy }: { respondBy: EpochMs }): ReactNode {
  const { t } = useTranslation();
  const seconds = useClock((now) => Math.max(0, Math.floor((respondBy - now) / SECOND_MS)));
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
  return (
    <Note
      tone={seconds <= URGENT_SECONDS ? "danger" : "pending"}
      icon="timer"
      text={t("requests.countdown", { time })}
    />
  );
}

export function RequestActions({
  booking,
  onAccepted,
}: {
  booking: Booking;
  onAccepted?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const accept = useBookingFunction("acceptBooking", booking.id);

  async function acceptRequest(): Promise<void> {
    if (await accept.run({})) onAccepted?.();
  }

  return (
    <>
      <Countdown respondBy={booking.respondBy} />
      <LapseWarnings booking={booking} />
      <ErrorNotice error={accept.error} />
      <Row wraps>
        <ReasonButton
          functionName="declineBooking"
          bookingId={booking.id}
          label={t("requests.decline")}
        />
        <Button
          grows
          label={t("requests.accept")}
          isBusy={accept.isRunning}
          onPress={acceptRequest}
        />
      </Row>
    </>
  );
}
