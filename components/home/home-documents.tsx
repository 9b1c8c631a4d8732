import { router } from "expo-router";
import type { ReactNode } from "react";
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

const MAX_VISIBLE_DOCUMENTS = 4;

export function HomeDocuments(): ReactNode {
  const { t } = useTranslation();
  const result = useUrgentDocuments();
  if (!result.record) return <LoadStatus state={result} />;

  const { documents, hasVehicles } = result.record;
  return (
    <>
      {documents.length > 0 && <Heading>{t("home.papers")}</Heading>}
      {documents.slice(0, MAX_VISIBLE_DOCUMENTS).map((document) => (
        <DocumentCard
          key={`${document.ownerId}/${document.state.kind}`}
          ownerId={document.ownerId}
          state={document.state}
          ownerLabel={<OwnerLabel document={document} />}
        >
          <BookingsAtRisk document={document} />
        </DocumentCard>
      ))}
      {hasVehicles && documents.length === 0 && <Notice tone="good" text={t("home.nothingDue")} />}
      {hasVehicles ? (
        <Button
          label={t(documents.length > MAX_VISIBLE_DOCUMENTS ? "home.morePapers" : "board.title")}
          icon="grid-outline"
          variant="secondary"
          onPress={() => router.push("/vehicles/board")}
        />
      ) : (
        <Button
          label={t("vehicles.add")}
          icon="add"
          variant="secondary"
          onPress={() => router.push(createNewVehiclePath())}
        />
      )}
    </>
  );
}
