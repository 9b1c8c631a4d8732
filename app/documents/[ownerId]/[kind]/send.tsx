import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentEditor } from "@/components/documents/document-editor";
import { LoadScreen } from "@/components/layout/load-status";
import { useRouteDocument } from "@/hooks/use-document";

export default function SendDocumentRoute(): ReactNode {
  const { t } = useTranslation();
  const document = useRouteDocument();
  if (!document.record) return <LoadScreen title={t("vehicle.papers")} state={document} />;
  return <DocumentEditor document={document.record} />;
}
