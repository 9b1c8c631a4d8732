import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TicketEditor } from "@/components/support/ticket-editor";
import { parsePlate } from "@/domain/plate";

export default function NewTicketRoute(): ReactNode {
  const { disputedPlate = "" } = useLocalSearchParams<{ disputedPlate?: string }>();
  const plate = parsePlate(disputedPlate);
  return <TicketEditor disputedPlate={plate.ok ? plate.value : null} />;
}
