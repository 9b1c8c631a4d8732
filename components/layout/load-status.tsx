import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/stack";
import { radii, tones } from "@/constants/theme";
import type { LoadState } from "@/hooks/use-live-list";
import { Screen } from "./screen";

export function Skeleton({ cardCount, testID }: { cardCount: number; testID?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" testID={testID} accessible role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Column>
  );
}

/** Explains why there is no data. With status `ready`, the record does not exist. */
export function LoadStatus({ state }: { state: LoadState }): ReactNode {
  const { t } = useTranslation();
  switch (state.status) {
    case "loading":
      return <Skeleton cardCount={3} testID="loading" />;
    case "offline":
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t("load.offlineTitle")}
          text={t("load.offlineText")}
        />
      );
    case "ready":
      return (
        <EmptyState
          icon="search-outline"
          title={t("load.missingTitle")}
          text={t("errors.not_found")}
        />
      );
    case "failed":
      return (
        <EmptyState
          icon="warning-outline"
          title={t("load.failedTitle")}
          text={t("errors.internal")}
        >
          <Button label={t("common.retry")} onPress={state.retry} />
        </EmptyState>
      );
  }
}

export function LoadScreen({ title, state }: { title: string; state: LoadState }): ReactNode {
  return (
    <Screen title={title}>
      <LoadStatus state={state} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { height: 20, borderRadius: radii.small, backgroundColor: tones.neutral.background },
  shortLine: { width: "45%" },
});
