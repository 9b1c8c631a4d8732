import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentTimeline } from "@/components/documents/document-timeline";
import { LoadScreen } from "@/components/layout/load-status";
import { useRouteDocument } from "@/hooks/use-document";

export default function DocumentRoute(): ReactNode {
  const { t } = useTranslation();
  const document = useRouteDocument();
  if (!document.record) return <LoadScreen title={t("vehicle.papers")} state={document} />;
  return <DocumentTimeline document={document.record} />;
}
