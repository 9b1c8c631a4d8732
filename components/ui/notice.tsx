import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radii, spacing, type Tone, tones } from "@/constants/theme";
import type { ErrorDetails } from "@/types/errors";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";

interface NoteProps {
  tone: Tone;
  text: string;
  icon?: IconName;
}

/** One line of status, without a box. */
export function Note({ tone, text, icon = tones[tone].icon }: NoteProps): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} color={tones[tone].color} size={19} />
      <Text variant="caption" color={tones[tone].color}>
        {text}
      </Text>
    </Row>
  );
}

/** A boxed message. Its children are details or actions. */
export function Notice({
  tone,
  text,
  icon = tones[tone].icon,
  children,
}: PropsWithChildren<NoteProps>): ReactNode {
  const { color, background } = tones[tone];
  return (
    <Column
      gap="md"
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Row align="flex-start">
        <Icon name={icon} color={color} />
        <Text>{text}</Text>
      </Row>
      {children}
    </Column>
  );
}

export function ErrorNotice({
  error,
  children,
}: PropsWithChildren<{ error: ErrorDetails | null }>): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="danger" text={t(`errors.${error.code}`, error.params)}>
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
});
