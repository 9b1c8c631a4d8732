import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { FeatureCard } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/notice";
import { Heading, Text } from "@/components/ui/text";
import { useAccount } from "@/context/account-context";
import { useFunction } from "@/hooks/use-function";
import type { FleetInvitation } from "@/types/accounts";

function InvitationCard({ partnerId, fleetName }: FleetInvitation): ReactNode {
  const { t } = useTranslation();
  const answer = useFunction("answerInvitation");
  return (
    <FeatureCard>
      <Heading>{t("invitation.title", { fleetName })}</Heading>
      <Text color="secondary">{t("invitation.text")}</Text>
      <ErrorNotice error={answer.error} />
      <Button
        label={t("invitation.accept")}
        isBusy={answer.isRunning}
        onPress={() => answer.run({ partnerId, isAccepted: true })}
      />
      <Button
        label={t("invitation.decline")}
        variant="plain"
        disabled={answer.isRunning}
        onPress={() => answer.run({ partnerId, isAccepted: false })}
      />
    </FeatureCard>
  );
}

export function Invitations(): ReactNode {
  return useAccount().account.invitations.map((invitation) => (
    <InvitationCard key={invitation.partnerId} {...invitation} />
  ));
}
