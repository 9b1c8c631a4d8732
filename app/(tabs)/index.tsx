import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BookingList } from "@/components/bookings/booking-list";
import { PartnerHome } from "@/components/home/partner-home";
import { NotificationsButton } from "@/components/notifications/notifications-button";
import { PermissionNotice } from "@/components/notifications/permission-notice";
import { useAccount } from "@/context/account-context";

export default function HomeRoute(): ReactNode {
  const { t } = useTranslation();
  if (useAccount().partner) return <PartnerHome />;
  return (
    <BookingList title={t("bookings.driverTitle")} headerActions={<NotificationsButton />}>
      <PermissionNotice />
    </BookingList>
  );
}
