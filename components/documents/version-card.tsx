import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FileGrid } from "@/components/media/file-grid";
import { Card, Divider } from "@/components/ui/card";
import { Note } from "@/components/ui/notice";
import { Column, Row } from "@/components/ui/stack";
import { Caption } from "@/components/ui/text";
import type { DocumentCorrection, DocumentVersion } from "@/types/documents";
import { DocumentDetails } from "./document-details";
import { DOCUMENT_TONES, DocumentChip } from "./document-status";
import { getRejectedKey } from "./rejection-notice";

function describeCorrection(t: TFunction, { field, from, to }: DocumentCorrection): string {
  const formatValue = (value: string): string =>
    field === "number" ? value : t("time.day", { date: value });
  const params = { field: t(`document.fields.${field}`), to: formatValue(to) };
  return from
    ? t("document.corrected", { ...params, from: formatValue(from) })
    : t("document.setByStaff", params);
}

/** One entry of a document's timeline. */
export function VersionCard({ version }: { version: DocumentVersion }): ReactNode {
  const { t } = useTranslation();
  const { decisions, rejectCode, rejectReason, pageKeys } = version;
  return (
    <Card testID="version">
      <Row>
        <DocumentChip status={version.status} />
      </Row>
      <Column gap="xs">
        <Note
          tone="neutral"
          icon="paper-plane"
          text={t("document.sentAt", { time: version.createdAt })}
        />
        {decisions.map(({ outcome, at }) => (
          <Note
            key={outcome}
            tone={DOCUMENT_TONES[outcome]}
            text={t(`document.decidedAt.${outcome}`, { time: at })}
          />
        ))}
        {rejectCode && (
          <Caption>{t("document.reason", { rejectCode, reason: rejectReason })}</Caption>
        )}
        {decisions
          .flatMap(({ corrections }) => corrections)
          .map((correction) => (
            <Note key={correction.field} tone="warning" text={describeCorrection(t, correction)} />
          ))}
      </Column>
      <Divider />
      <DocumentDetails version={version} />
      <FileGrid
        key={version.id}
        fileKeys={pageKeys}
        content="sentPages"
        rejectedKey={getRejectedKey(version)}
      />
      {pageKeys.length === 0 && (
        <Note tone="neutral" icon="lock-closed" text={t("document.pagesErased")} />
      )}
    </Card>
  );
}
