import type { ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import { Plate } from "@/components/ui/plate";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { isVehicleKind } from "@/domain/document-kinds";
import type { OwnedDocument } from "@/types/documents";

export function OwnerLabel({
  document: { ownerLabel, state },
}: {
  document: OwnedDocument;
}): ReactNode {
  if (isVehicleKind(state.kind)) return <Plate plate={ownerLabel.replaceAll(" ", "")} />;
  return (
    <Row>
      <Icon name="person-circle-outline" />
      <Text variant="label">{ownerLabel}</Text>
    </Row>
  );
}
