import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListScreen } from "@/components/layout/list-screen";
import { CallSupportButton } from "@/components/support/call-support-button";
import { TicketCard } from "@/components/support/ticket-card";
import { Button } from "@/components/ui/button";
import { FeatureCard } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/notice";
import { Caption, Heading, Text } from "@/components/ui/text";
import { useHelpPages } from "@/hooks/use-links";
import { useTickets } from "@/hooks/use-support";

export default function SupportRoute(): ReactNode {
  const { t } = useTranslation();
  const tickets = useTickets();
  const helpPages = useHelpPages();
  return (
    <ListScreen
      title={t("support.title")}
      list={tickets}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
      emptyState={<Caption>{t("support.noTickets")}</Caption>}
      footer={
        <Button
          label={t("support.newTicket")}
          icon="add"
          onPress={() => router.navigate("/support/new")}
        />
      }
    >
      <FeatureCard>
        <Text>{t("support.intro")}</Text>
        <CallSupportButton variant="secondary" />
        <Button
          label={t("support.helpPages")}
          icon="book"
          variant="secondary"
          onPress={helpPages.run}
        />
        <ErrorNotice error={helpPages.error} />
      </FeatureCard>
      <Heading>{t("support.tickets")}</Heading>
    </ListScreen>
  );
}
