import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { SignOutButton } from "@/components/settings/sign-out-button";
import { AccountContext } from "@/context/account-context";
import { useIsSignedIn } from "@/context/session-context";
import { useAlertNavigation, useLiveAlerts } from "@/hooks/use-live-alerts";
import { useScheduledAlerts } from "@/hooks/use-scheduled-alerts";
import { useAccountSync, useLanguageSync } from "@/hooks/use-account-sync";
import { useAcknowledgementCleanup } from "@/hooks/use-acknowledgement-cleanup";
import { useCaptureRecovery } from "@/hooks/use-capture-recovery";
import { useOnboardingRedirect } from "@/hooks/use-onboarding-redirect";
import { useOpenBookings } from "@/hooks/use-bookings";
import { useSignedInAccount } from "@/hooks/use-signed-in-account";
import { LoadStatus } from "./load-status";
import { RootStack } from "./root-stack";
import { Screen } from "./screen";

/** The work that continues for a partner or a driver on every screen. */
function BackgroundTasks(): null {
  useAccountSync();
  useAcknowledgementCleanup();
  useLanguageSync();
  useAlertNavigation();
  useLiveAlerts();
  useScheduledAlerts();
  useCaptureRecovery();
  // Listening keeps these lists saved, so a trip can be run offline without having been opened.
  useOpenBookings();
  return null;
}

function SignedInGate(): ReactNode {
  const { t } = useTranslation();
  const signedIn = useSignedInAccount();
  const role = signedIn.record?.account.role;
  useOnboardingRedirect(role);

  if (!signedIn.record) {
    return (
      <Screen title={t("common.appName")} level="root">
        <LoadStatus state={signedIn} />
        {signedIn.status === "failed" && <SignOutButton />}
      </Screen>
    );
  }
  return (
    <AccountContext value={signedIn.record}>
      <RootStack role={role ?? "none"} />
      {(role === "partner" || role === "driver") && <BackgroundTasks />}
    </AccountContext>
  );
}

export function AccountGate(): ReactNode {
  useEffect(hideSplashScreen, []);
  return useIsSignedIn() ? <SignedInGate /> : <RootStack role="signed_out" />;
}
