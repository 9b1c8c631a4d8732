import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BookingList } from "@/components/bookings/booking-list";

export default function BookingsRoute(): ReactNode {
  const { t } = useTranslation();
  return <BookingList title={t("bookings.title")} />;
}
