import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { getDocumentPath } from "@/hooks/routes";
import type { DocumentState } from "@/types/documents";
import { DocumentActionButton } from "./document-action-button";
import { DocumentChip, DocumentValidity } from "./document-status";

interface Props extends PropsWithChildren {
  ownerId: string;
  state: DocumentState;
  /** Names the vehicle or driver where the screen does not. */
  ownerLabel?: ReactNode;
  hidesAction?: boolean;
}

/** One step of verification: a document's state and its next action. A tap opens its timeline. */
export function DocumentCard({
  ownerId,
  state,
  ownerLabel,
  hidesAction = false,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID={`document-${state.kind}`}>
      <Touchable onPress={() => router.navigate(getDocumentPath(ownerId, state.kind))}>
        <Column gap="sm">
          {ownerLabel}
          <Row>
            <Row fills spreads wraps>
              <Text variant="heading">{t(`documentKinds.${state.kind}`)}</Text>
              <DocumentChip status={state.status} />
            </Row>
            <Icon name="chevron-forward" color="hint" size={18} />
          </Row>
          <DocumentValidity state={state} />
        </Column>
      </Touchable>
      {children}
      {!hidesAction && <DocumentActionButton ownerId={ownerId} state={state} />}
    </Card>
  );
}
