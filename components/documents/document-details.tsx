import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DetailRow } from "@/components/ui/rows";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { DocumentVersion } from "@/types/documents";

/** The typed fields of a sent version. */
export function DocumentDetails({ version }: { version: DocumentVersion }): ReactNode {
  const { t } = useTranslation();
  const { kind, number, validityBasis, permitKind } = version;
  const dateFields = (["validFrom", "expiryDate", "authorisationExpiryDate"] as const).filter(
    (field) => version[field],
  );
  return (
    <Column gap="xs">
      {validityBasis !== "printed" && <Text>{t(`documentForm.bases.${validityBasis}`)}</Text>}
      {permitKind && <Text>{t(`permitKinds.${permitKind}`)}</Text>}
      {number !== "" && (
        <DetailRow
          label={t("document.fields.number")}
          value={kind === "aadhaar" ? `XXXX XXXX ${number}` : number}
        />
      )}
      {dateFields.map((field) => (
        <DetailRow
          key={field}
          label={t(`document.fields.${field}`)}
          value={t("time.day", { date: version[field] })}
        />
      ))}
    </Column>
  );
}
