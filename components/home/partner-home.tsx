import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Invitations } from "@/components/account/invitations";
import { BookingCard } from "@/components/bookings/booking-card";
import { VerificationCard } from "@/components/documents/partner-documents";
import { Screen } from "@/components/layout/screen";
import { NotificationsButton } from "@/components/notifications/notifications-button";
import { PermissionNotice } from "@/components/notifications/permission-notice";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Heading, Text } from "@/components/ui/text";
import { usePartner } from "@/context/account-context";
import { useOpenRequestCount, useTodaysTrips } from "@/hooks/use-booking-counts";
import { useDriver } from "@/hooks/use-drivers";
import { HomeDocuments } from "./home-documents";

const MAX_VISIBLE_TRIPS = 3;

function CountCard({
  count,
  label,
  path,
}: {
  count: string | null;
  label: string;
  path: string;
}): ReactNode {
  return (
    <Card fills onPress={() => router.navigate(path)}>
      <Column>
        <Text variant="display" color="primary">
          {count ?? "–"}
        </Text>
        <Caption>{label}</Caption>
      </Column>
    </Card>
  );
}

export function PartnerHome(): ReactNode {
  const { t } = useTranslation();
  const partner = usePartner();
  const unverifiedOwner = useDriver(partner.verification === "verified" ? null : partner.id).record;
  const requestCount = useOpenRequestCount();
  const { trips, count: tripCount } = useTodaysTrips();
  const headerActions = (
    <>
      <IconButton
        label={t("support.title")}
        icon="headset-outline"
        onPress={() => router.navigate("/support")}
      />
      <NotificationsButton />
    </>
  );
  return (
    <Screen title={partner.businessName ?? partner.name} level="tab" headerActions={headerActions}>
      <Invitations />
      {unverifiedOwner && (
        <VerificationCard owner={unverifiedOwner}>
          <Button label={t("verification.open")} onPress={() => router.navigate("/documents")} />
        </VerificationCard>
      )}
      <Row gap="md" align="stretch">
        <CountCard count={requestCount} label={t("home.requests")} path="/requests" />
        <CountCard count={tripCount} label={t("home.trips")} path="/bookings" />
      </Row>
      <PermissionNotice />
      <HomeDocuments />
      {trips.length > 0 && <Heading>{t("home.trips")}</Heading>}
      {trips.slice(0, MAX_VISIBLE_TRIPS).map((booking) => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
    </Screen>
  );
}
