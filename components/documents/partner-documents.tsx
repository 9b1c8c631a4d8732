import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { FeatureCard } from "@/components/ui/card";
import { Heading, Text } from "@/components/ui/text";
import { usePartner } from "@/context/account-context";
import { listPartnerRequirements } from "@/domain/drivers";
import { getDocumentFormPath } from "@/hooks/routes";
import { useToday } from "@/hooks/use-clock";
import type { Driver } from "@/types/accounts";
import { DocumentCard } from "./document-card";
import { DocumentMeter } from "./document-status";

/** `owner` is the partner's own driver record. */
export function VerificationCard({
  owner,
  children,
}: PropsWithChildren<{ owner: Driver }>): ReactNode {
  const { t } = useTranslation();
  const { verification } = usePartner();
  const requirements = listPartnerRequirements(owner, useToday());
  const isAllSent = requirements.every(({ action }) => action === null);
  const stage = verification === "pending" && isAllSent ? "in_review" : verification;
  return (
    <FeatureCard>
      <Heading>{t(`verification.titles.${stage}`)}</Heading>
      <Text color="secondary">{t(`verification.texts.${stage}`)}</Text>
      <DocumentMeter states={requirements} />
      {children}
    </FeatureCard>
  );
}

export function PartnerDocuments({ owner }: { owner: Driver }): ReactNode {
  const { t } = useTranslation();
  const requirements = listPartnerRequirements(owner, useToday());
  const taxState = requirements.at(-1);
  const otherTaxKind = taxState?.kind === "pan" ? "gst" : "pan";
  return (
    <>
      <VerificationCard owner={owner} />
      {requirements.map((state) => (
        <DocumentCard key={state.kind} ownerId={owner.id} state={state} />
      ))}
      {taxState?.action && (
        <Button
          label={t("verification.useOther", { kind: otherTaxKind })}
          variant="plain"
          onPress={() => router.navigate(getDocumentFormPath(owner.id, otherTaxKind))}
        />
      )}
    </>
  );
}
