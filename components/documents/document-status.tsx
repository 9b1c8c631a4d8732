import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeDayCount } from "@/components/ui/relative-day";
import { Chip } from "@/components/ui/chip";
import { Note } from "@/components/ui/notice";
import { SegmentMeter } from "@/components/ui/progress";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";
import { addDays } from "@/domain/calendar";
import { hasCoverage } from "@/domain/document-state";
import type { DocumentState, DocumentStatus } from "@/types/documents";

export const DOCUMENT_TONES: Record<DocumentState["status"] | DocumentStatus, Tone> = {
  missing: "neutral",
  uploaded: "neutral",
  under_review: "pending",
  approved: "good",
  valid: "good",
  expiring: "warning",
  not_started: "warning",
  expired: "danger",
  rejected: "danger",
  revoked: "danger",
  superseded: "neutral",
};

export function DocumentChip({ status }: { status: keyof typeof DOCUMENT_TONES }): ReactNode {
  const { t } = useTranslation();
  return <Chip tone={DOCUMENT_TONES[status]} label={t(`documentStatuses.${status}`)} />;
}

function describeValidity(
  t: TFunction,
  { status, lastDay, daysLeft, resumesOn, followsFitness }: DocumentState,
): string {
  if (status === "not_started") return t("document.startsOn", { date: resumesOn });
  if (status === "expired") return t("document.expiredOn", { date: lastDay });
  if (status !== "valid" && status !== "expiring") return t(`document.statusTexts.${status}`);
  if (daysLeft === null) return t(followsFitness ? "document.approved" : "document.noExpiry");
  return t("document.validUntil", { date: lastDay, relative: describeDayCount(t, daysLeft) });
}

function listNotes(t: TFunction, state: DocumentState): { tone: Tone; text: string }[] {
  const { status, lastDay, renewalStatus, renewalStartsOn } = state;
  const resumesOn = state.resumesOn ?? renewalStartsOn;
  const notes: { tone: Tone; text: string }[] = [];
  if (state.followsFitness) notes.push({ tone: "neutral", text: t("document.followsFitness") });
  if (renewalStatus === "under_review") {
    const hasDeadline = hasCoverage(state) && lastDay !== null && renewalStartsOn === null;
    const deadlineKey =
      state.kind === "licence" ? "document.licenceRenewalDeadline" : "document.renewalDeadline";
    notes.push({
      tone: "pending",
      text: hasDeadline
        ? t(deadlineKey, { date: addDays(lastDay, 1) })
        : t("document.renewalInReview"),
    });
  }
  if (renewalStatus === "copy_under_review")
    notes.push({ tone: "pending", text: t("document.copyInReview") });
  if (renewalStatus === "rejected" && status !== "revoked") {
    notes.push({
      tone: "danger",
      text: t(hasCoverage(state) ? "document.renewalRejectedInForce" : "document.renewalRejected"),
    });
  }
  if (lastDay && resumesOn) {
    notes.push({
      tone: "warning",
      text: t("document.gap", { from: addDays(lastDay, 1), to: addDays(resumesOn, -1) }),
    });
  }
  return notes;
}

/** States until when a document is valid, and any renewal or gap. */
export function DocumentValidity({ state }: { state: DocumentState }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text color="secondary">{describeValidity(t, state)}</Text>
      {listNotes(t, state).map((note) => (
        <Note key={note.text} {...note} />
      ))}
    </Column>
  );
}

export function DocumentMeter({ states }: { states: DocumentState[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentMeter
      segments={states.map(({ status }) => (status === "missing" ? null : DOCUMENT_TONES[status]))}
      label={t("document.meter", {
        approved: states.filter(hasCoverage).length,
        total: states.length,
      })}
    />
  );
}
