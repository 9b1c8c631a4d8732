import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { LoadStatus } from "@/components/layout/load-status";
import { Button } from "@/components/ui/button";
import { ErrorNotice, Note } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Column } from "@/components/ui/stack";
import { canDrive } from "@/domain/drivers";
import { useBookingFunction } from "@/hooks/use-booking-actions";
import { useToday } from "@/hooks/use-clock";
import { useDrivers } from "@/hooks/use-drivers";
import type { Driver } from "@/types/accounts";
import type { Booking } from "@/types/bookings";

interface PickerProps {
  booking: Booking;
  onAssigned(): void;
}

function DriverOption({
  booking,
  driver,
  onAssigned,
}: PickerProps & { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const assign = useBookingFunction("assignDriver", booking.id);
  const isAssignable = canDrive(driver, useToday());

  async function assignDriver(): Promise<void> {
    if (await assign.run({ driverId: driver.id })) onAssigned();
  }

  return (
    <Column gap="xs">
      <Button
        label={driver.name}
        icon={driver.id === booking.driverId ? "checkmark-circle" : "person-outline"}
        variant="secondary"
        disabled={!isAssignable}
        isBusy={assign.isRunning}
        onPress={assignDriver}
      />
      {!isAssignable && <Note tone="neutral" text={t("errors.licence_not_valid")} />}
      <ErrorNotice error={assign.error} />
    </Column>
  );
}

function DriverPicker(props: PickerProps): ReactNode {
  const { t } = useTranslation();
  const drivers = useDrivers();
  if (drivers.status !== "ready") return <LoadStatus state={drivers} />;
  return (
    <>
      {drivers.items.map((driver) => (
        <DriverOption key={driver.id} driver={driver} {...props} />
      ))}
      {drivers.hasMore && (
        <Button label={t("common.showMore")} variant="plain" onPress={drivers.loadMore} />
      )}
    </>
  );
}

export function AssignDriverButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasDriver = booking.driverId !== null;
  return (
    <>
      <Button
        label={t(hasDriver ? "booking.changeDriver" : "booking.assignDriver")}
        variant={hasDriver ? "secondary" : "primary"}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t("booking.assignDriver")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DriverPicker booking={booking} onAssigned={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
