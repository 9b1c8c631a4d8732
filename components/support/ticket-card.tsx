import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FileGrid } from "@/components/media/file-grid";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { Plate } from "@/components/ui/plate";
import { Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import type { SupportTicket } from "@/types/support";

const STATUS_TONES = { open: "pending", answered: "good", closed: "neutral" } as const;

export function TicketCard({ ticket }: { ticket: SupportTicket }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="ticket">
      <Row spreads wraps>
        <Text variant="heading">{t(`support.topics.${ticket.topic}`)}</Text>
        <Chip tone={STATUS_TONES[ticket.status]} label={t(`support.statuses.${ticket.status}`)} />
      </Row>
      {ticket.disputedPlate !== null && <Plate plate={ticket.disputedPlate} />}
      <Text>{ticket.text}</Text>
      {ticket.photoKey !== null && (
        <FileGrid key={ticket.id} fileKeys={[ticket.photoKey]} content="sentPages" />
      )}
      <Caption>{t("time.dateTime", { time: ticket.createdAt })}</Caption>
      {ticket.answer !== null && (
        <Notice tone="pending" icon="chatbubble-ellipses" text={ticket.answer} />
      )}
    </Card>
  );
}
