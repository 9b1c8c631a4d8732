import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DriverEditor } from "@/components/drivers/driver-editor";

export default function NewDriverRoute(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  return <DriverEditor draftId={draftId} />;
}
