import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Note, Notice } from "@/components/ui/notice";
import { Column } from "@/components/ui/stack";
import { spacing } from "@/constants/theme";
import type { ListResult } from "@/hooks/use-live-list";
import { LoadStatus, Skeleton } from "./load-status";
import { type FrameProps, ScreenFrame, useBottomPadding } from "./screen";

interface Props<Item> extends FrameProps {
  list: ListResult<Item>;
  renderItem(item: Item, index: number): ReactElement;
  emptyState: ReactElement | null;
  onLastVisibleIndexChange?(index: number): void;
}

/** The default `minimumViewTime` of 250 ms would be a visible delay. */
const VIEWABILITY_CONFIG = { minimumViewTime: 50, itemVisiblePercentThreshold: 1 };

/** A screen with a paged, recycled list. Its children scroll above the list. */
export function ListScreen<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  onLastVisibleIndexChange,
  children,
  ...frame
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding(frame);
  const truncationNote = list.isTruncated ? (
    <Note tone="neutral" text={t("load.moreWhenOnline")} />
  ) : null;
  const header = (
    <Column gap="md" style={styles.spaced}>
      {children}
      {list.hasFailed && list.status === "ready" && (
        <Notice tone="warning" text={t("load.staleText")}>
          <Button label={t("common.retry")} variant="secondary" onPress={list.retry} />
        </Notice>
      )}
    </Column>
  );
  return (
    <ScreenFrame {...frame}>
      <FlashList
        data={list.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={styles.spaced}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={list.status === "ready" ? emptyState : <LoadStatus state={list} />}
        ListFooterComponent={list.hasMore ? <Skeleton cardCount={1} /> : truncationNote}
        onEndReached={list.loadMore}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          onLastVisibleIndexChange?.(viewableItems.at(-1)?.index ?? 0)
        }
        // The default keeps the first visible row in place, which hides a new row above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingTop: spacing.md,
          paddingBottom,
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
});
