import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListScreen } from "@/components/layout/list-screen";
import type { FrameProps } from "@/components/layout/screen";
import { Choices } from "@/components/ui/choices";
import { EmptyState } from "@/components/ui/empty-state";
import { useBookings } from "@/hooks/use-bookings";
import { BookingCard } from "./booking-card";

const PHASES = ["upcoming", "ongoing", "past"] as const;

export function BookingList({
  children,
  ...frame
}: Pick<FrameProps, "title" | "headerActions" | "children">): ReactNode {
  const { t } = useTranslation();
  const [selectedPhase, setPhase] = useState<(typeof PHASES)[number] | null>(null);
  const hasOngoingTrip = useBookings("ongoing").items.length > 0;
  const phase = selectedPhase ?? (hasOngoingTrip ? "ongoing" : "upcoming");
  const bookings = useBookings(phase);
  return (
    <ListScreen
      {...frame}
      level="tab"
      list={bookings}
      renderItem={(booking) => <BookingCard booking={booking} />}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title={t(`bookings.emptyTitles.${phase}`)}
          text={t(`bookings.emptyTexts.${phase}`)}
        />
      }
    >
      {children}
      <Choices
        label={frame.title}
        options={PHASES}
        getOptionLabel={(option) => t(`bookings.phases.${option}`)}
        value={phase}
        onChange={setPhase}
      />
    </ListScreen>
  );
}
