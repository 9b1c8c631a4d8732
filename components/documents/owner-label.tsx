import type { ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import { Plate } from "@/components/ui/plate";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { OwnedDocument } from "@/types/documents";

export function OwnerLabel({
  document: { ownerLabel, plate },
}: {
  document: OwnedDocument;
}): ReactNode {
  if (plate) return <Plate plate={plate} />;
  return (
    <Row>
      <Icon name="person-circle-outline" />
      <Text variant="label">{ownerLabel}</Text>
    </Row>
  );
}
