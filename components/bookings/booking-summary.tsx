import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Plate } from "@/components/ui/plate";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";
import {
  getBookingPhase,
  getBookingStatus,
  isAwaitingStart,
  isPaymentDue,
} from "@/domain/bookings";
import { formatRupees } from "@/domain/format";
import { useQueuedTripActions } from "@/hooks/use-bookings";
import { useClock } from "@/hooks/use-clock";
import type { Booking, BookingStatus } from "@/types/bookings";
import type { EpochMs } from "@/types/common";

type DisplayStatus = BookingStatus | "not_started" | "unpaid";

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  requested: "pending",
  accepted: "warning",
  assigned: "good",
  started: "pending",
  unpaid: "warning",
  completed: "good",
  declined: "neutral",
  expired: "neutral",
  not_started: "neutral",
  cancelled: "danger",
};

function getDisplayStatus(booking: Booking, now: EpochMs): DisplayStatus {
  if (isPaymentDue(booking)) return "unpaid";
  if (isAwaitingStart(booking) && getBookingPhase(booking, now) === "past") return "not_started";
  return getBookingStatus(booking, now);
}

export function BookingChips({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const status = useClock((now) => getDisplayStatus(booking, now));
  const queuedActions = useQueuedTripActions(booking.id);
  const isRefused = queuedActions.some((item) => item.status === "refused");
  return (
    <Row wraps>
      <Chip tone={STATUS_TONES[status]} label={t(`bookingStatuses.${status}`)} />
      {queuedActions.length > 0 && (
        <Chip
          tone={isRefused ? "danger" : "pending"}
          label={t(isRefused ? "sync.notSaved" : "sync.pending")}
        />
      )}
      {booking.conflicts.length > 0 && <Chip tone="warning" label={t("booking.flagged")} />}
    </Row>
  );
}

function AddressLine({ stop, address }: { stop: "pickup" | "drop"; address: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Icon
        name={stop === "pickup" ? "radio-button-on" : "location"}
        color={stop === "pickup" ? "good" : "primary"}
      />
      <Text>
        <Text color="secondary">{t(`booking.${stop}`)} </Text>
        {address}
      </Text>
    </Row>
  );
}

export function BookingSummary({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { vehicle, service, quotedKm, days, pickup, drop } = booking;
  const facts = [
    t(`services.${service}`),
    t("booking.km", { km: quotedKm }),
    ...(days > 1 ? [t("booking.days", { days })] : []),
  ];
  return (
    <>
      <Row spreads wraps>
        {vehicle && <Plate plate={vehicle.regNumber} />}
        <Text variant="title">{formatRupees(booking.finalAmount ?? booking.quotedFare)}</Text>
      </Row>
      <Column>
        <Text variant="heading">{t("time.dateTime", { time: booking.startAt })}</Text>
        <Caption>{facts.join(" · ")}</Caption>
      </Column>
      <Column gap="xs">
        <AddressLine stop="pickup" address={pickup.address} />
        {drop && <AddressLine stop="drop" address={drop.address} />}
      </Column>
    </>
  );
}
