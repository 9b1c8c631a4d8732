import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CallSupportButton } from "@/components/support/call-support-button";
import { Notice } from "@/components/ui/notice";
import { Caption, Text } from "@/components/ui/text";
import type { DocumentVersion } from "@/types/documents";

export function getRejectedKey({ pageKeys, rejectPageIndex }: DocumentVersion): string | undefined {
  return rejectPageIndex === null ? undefined : pageKeys[rejectPageIndex];
}

export function RejectionNotice({ version }: { version: DocumentVersion }): ReactNode {
  const { t } = useTranslation();
  const { rejectCode, rejectReason, rejectPageIndex, pageKeys } = version;
  if (rejectCode === null) return null;
  return (
    <Notice tone="danger" text={t(`rejectCodes.${rejectCode}`)}>
      {Boolean(rejectReason) && <Text>{rejectReason}</Text>}
      {rejectPageIndex !== null && pageKeys.length > 1 && (
        <Caption>{t("document.retakePage", { number: rejectPageIndex + 1 })}</Caption>
      )}
      <CallSupportButton />
    </Notice>
  );
}
