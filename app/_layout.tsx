import { DarkTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { AccountGate } from "@/components/layout/account-gate";
import { SessionProvider } from "@/context/session-context";

export { CrashScreen as ErrorBoundary } from "@/components/layout/crash-screen";

export default function RootLayout(): ReactNode {
  return (
    <ThemeProvider value={DarkTheme}>
      <StatusBar style="light" />
      <SessionProvider>
        <AccountGate />
      </SessionProvider>
    </ThemeProvider>
  );
}
