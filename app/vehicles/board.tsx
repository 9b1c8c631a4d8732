import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListScreen } from "@/components/layout/list-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { Input } from "@/components/ui/input";
import { BoardFilters } from "@/components/vehicles/board-filters";
import { BoardRow } from "@/components/vehicles/board-row";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { useFleetBoard } from "@/hooks/use-vehicles";

export default function BoardRoute(): ReactNode {
  const { t } = useTranslation();
  const board = useFleetBoard();
  return (
    <ListScreen
      title={t("board.title")}
      list={board.vehicles}
      renderItem={(vehicle) => <BoardRow vehicle={vehicle} />}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={t("board.emptyTitle")}
          text={t("board.emptyText")}
        />
      }
    >
      <BoardFilters selected={board.urgency} onToggle={board.toggleUrgency} />
      <Input
        label={t("board.search")}
        placeholder={t("board.search")}
        value={board.searchText}
        onChangeText={board.setSearchText}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="characters"
        enterKeyHint="search"
      />
    </ListScreen>
  );
}
