import { type ReactNode, useEffect } from "react";
import { get, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/forms/choice-field";
import { DateField } from "@/components/forms/date-field";
import { TextField } from "@/components/forms/text-field";
import { FileField } from "@/components/media/file-field";
import { Notice } from "@/components/ui/notice";
import { SwitchRow } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import { addDays, parseDay } from "@/domain/calendar";
import {
  ALTERNATIVE_BASES,
  hasPrintedDates,
  isExemptionClaim,
  isExpiryUnusual,
  isHireRestricted,
} from "@/domain/document-kinds";
import { getFileKeys } from "@/domain/drafts";
import { useToday } from "@/hooks/use-clock";
import type { DocumentForm } from "@/hooks/use-document";
import type { Day } from "@/types/common";
import { type DocumentKind, PERMIT_KINDS } from "@/types/documents";
import type { Draft } from "@/types/drafts";

interface Props {
  form: DocumentForm;
  draft: Draft;
  kind: DocumentKind;
  /** The last day of the coverage that this version renews. */
  coverageEnd?: Day | null;
  rejectedKey?: string;
}

function PermitKindField({ form }: Pick<Props, "form">): ReactNode {
  const { t } = useTranslation();
  const permitKind = useWatch({ control: form.control, name: "permitKind" });
  return (
    <>
      <SelectField
        form={form}
        name="permitKind"
        label={t("documentForm.permitKind")}
        options={PERMIT_KINDS}
        getOptionLabel={(option) => t(`permitKinds.${option}`)}
      />
      {permitKind && isHireRestricted(permitKind) && (
        <Notice tone="warning" text={t("documentForm.hireRestricted")} />
      )}
    </>
  );
}

function DateFields({ form, kind, coverageEnd }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const expiry = parseDay(useWatch({ control: form.control, name: "printedExpiryDate" }));
  const start = parseDay(useWatch({ control: form.control, name: "validFrom" }));
  const firstUncoveredDay = coverageEnd && coverageEnd >= today ? addDays(coverageEnd, 1) : today;
  return (
    <>
      <DateField form={form} name="printedExpiryDate" label={t("documentForm.expiryDate")} />
      {expiry.ok && isExpiryUnusual(kind, expiry.value, today) && (
        <Notice tone="warning" text={t("documentForm.unusualExpiry")} />
      )}
      {kind === "permit" && (
        <DateField
          form={form}
          name="authorisationExpiryDate"
          label={t("documentForm.authorisationExpiryDate")}
        />
      )}
      <DateField form={form} name="validFrom" label={t("documentForm.validFrom")} />
      {start.ok && start.value > firstUncoveredDay && (
        <Notice
          tone="warning"
          text={t("document.gap", { from: firstUncoveredDay, to: addDays(start.value, -1) })}
        />
      )}
    </>
  );
}

/** The pages and fields of one document, for the vehicle editor, a renewal and a new driver. */
export function DocumentFields(props: Props): ReactNode {
  const { form, draft, kind, rejectedKey } = props;
  const { t } = useTranslation();
  const basis = useWatch({ control: form.control, name: "validityBasis" });
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const alternativeBasis = ALTERNATIVE_BASES[kind];
  const hasOwnPages = !isExemptionClaim(basis);

  // The pages are not form fields, and the basis changes which fields apply.
  const pageCount = getFileKeys(draft, kind).length;
  useEffect(() => {
    if (isSubmitted) void form.trigger();
  }, [form, isSubmitted, pageCount, basis]);

  return (
    <>
      {hasOwnPages && <Text color="secondary">{t(`documentForm.guides.${kind}`)}</Text>}
      {hasOwnPages && (
        <FileField
          draft={draft}
          section={kind}
          rejectedKey={rejectedKey}
          missingMessage={get(errors, "pageKeys.message")}
        />
      )}
      {alternativeBasis && (
        <SwitchRow
          label={t(`documentForm.bases.${alternativeBasis}`)}
          hint={t(`documentForm.basisHints.${alternativeBasis}`)}
          value={basis === alternativeBasis}
          onChange={(isOn) => form.setValue("validityBasis", isOn ? alternativeBasis : "printed")}
        />
      )}
      {hasOwnPages && kind === "permit" && <PermitKindField form={form} />}
      {hasOwnPages && kind !== "rc" && (
        <TextField
          form={form}
          name="number"
          label={t(`documentForm.numbers.${kind}`)}
          hint={kind === "aadhaar" ? t("documentForm.aadhaarHint") : undefined}
          inputMode={kind === "aadhaar" ? "numeric" : "text"}
          autoCapitalize="characters"
          autoComplete="off"
        />
      )}
      {hasPrintedDates(kind, basis) && <DateFields {...props} />}
    </>
  );
}
