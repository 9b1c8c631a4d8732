import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { BookingsAtRisk } from "@/components/documents/bookings-at-risk";
import { DocumentCard } from "@/components/documents/document-card";
import { OwnerLabel } from "@/components/documents/owner-label";
import { LoadStatus } from "@/components/layout/load-status";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Heading } from "@/components/ui/text";
import { createNewVehiclePath } from "@/hooks/routes";
import { useUrgentDocuments } from "@/hooks/use-urgent-documents";

const DOCUMENTS_PER_PAGE = 4;

export function HomeDocuments(): ReactNode {
  const { t } = useTranslation();
  const result = useUrgentDocuments();
  const [visibleCount, setVisibleCount] = useState(DOCUMENTS_PER_PAGE);
  if (!result.record) return <LoadStatus state={result} />;

  const { documents, hasVehicles, isAllClear } = result.record;
  return (
    <>
      {documents.length > 0 && <Heading>{t("home.papers")}</Heading>}
      {documents.slice(0, visibleCount).map((document) => (
        <DocumentCard
          key={`${document.ownerId}/${document.state.kind}`}
          ownerId={document.ownerId}
          state={document.state}
          ownerLabel={<OwnerLabel document={document} />}
        >
          <BookingsAtRisk document={document} />
        </DocumentCard>
      ))}
      {documents.length > visibleCount && (
        <Button
          label={t("common.showMore")}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + DOCUMENTS_PER_PAGE)}
        />
      )}
      {hasVehicles && isAllClear && <Notice tone="good" text={t("home.nothingDue")} />}
      {hasVehicles ? (
        <Button
          label={t("board.title")}
          icon="grid-outline"
          variant="secondary"
          onPress={() => router.navigate("/vehicles/board")}
        />
      ) : (
        <Button
          label={t("vehicles.add")}
          icon="add"
          variant="secondary"
          onPress={() => router.navigate(createNewVehiclePath())}
        />
      )}
    </>
  );
}
