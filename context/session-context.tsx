import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from "react";
import { useStore } from "zustand";
import { clearSessionCache, openSession, type Session, stopSession } from "@/services/session";
import { useDevice } from "./device-context";

const SessionContext = createContext<Session | null>(null);

/** Opens the signed-in account's session. It renders nothing while local storage is being read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  const accountId = useStore(device.preferences, (preferences) => preferences.accountId);
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    if (accountId === null) return;
    const pendingSession = openSession(device, accountId);
    void pendingSession.then(setSession);
    return () => {
      const isSignedOut = device.preferences.getState().accountId !== accountId;
      void pendingSession.then(async (openedSession) => {
        setSession((current) => (current === openedSession ? null : current));
        stopSession(openedSession);
        if (isSignedOut) await clearSessionCache(openedSession);
      });
    };
  }, [device, accountId]);

  if (accountId !== (session?.accountId ?? null)) return null;
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useIsSignedIn(): boolean {
  return use(SessionContext) !== null;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a signed-in account");
  return session;
}
