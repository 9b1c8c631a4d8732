import type { EpochMs } from "./common";

export const TICKET_TOPICS = ["onboarding", "documents", "booking", "other"] as const;
export type TicketTopic = (typeof TICKET_TOPICS)[number];

/** `supportTickets/{id}` */
export interface SupportTicket {
  id: string;
  partnerId: string;
  topic: TicketTopic;
  text: string;
  photoKey: string | null;
  /** The plate that the partner claims, for a plate dispute. */
  disputedPlate: string | null;
  status: "open" | "answered" | "closed";
  answer: string | null;
  createdAt: EpochMs;
}
