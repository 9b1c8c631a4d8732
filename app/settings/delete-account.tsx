import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BookingCard } from "@/components/bookings/booking-card";
import { ListScreen } from "@/components/layout/list-screen";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useBookings } from "@/hooks/use-bookings";
import { useDeleteAccount } from "@/hooks/use-signed-in-account";

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation();
  const upcoming = useBookings("upcoming");
  const blockingBookings = [...useBookings("ongoing").items, ...upcoming.items];
  const deleteAccount = useDeleteAccount();
  const isBlocked = blockingBookings.length > 0;
  return (
    <ListScreen
      title={t("deletion.title")}
      list={{ ...upcoming, items: blockingBookings }}
      renderItem={(booking) => <BookingCard booking={booking} />}
      emptyState={null}
      footer={
        !isBlocked && (
          <ConfirmButton
            label={t("deletion.title")}
            message={t("deletion.confirmText")}
            action={deleteAccount}
          />
        )
      }
    >
      <Text>{t("deletion.text")}</Text>
      {isBlocked && <Notice tone="warning" text={t("deletion.blocked")} />}
    </ListScreen>
  );
}
