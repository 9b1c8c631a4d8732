import { useEffect } from "react";
import type { SignedInAccount } from "@/context/account-context";
import { useSession } from "@/context/session-context";
import { eraseSession, signOut } from "@/services/session";
import { type Action, useAction } from "./use-action";
import { type RecordResult, useLiveList, useLiveRecord } from "./use-live-list";

/** Loads the account and its partner. An account that the server has deleted is signed out. */
export function useSignedInAccount(): RecordResult<SignedInAccount> {
  const session = useSession();
  const accounts = useLiveList({ collection: "accounts", key: session.accountId });
  const [account] = accounts.items;
  const partner = useLiveRecord(
    account?.role === "partner" ? { collection: "partners", key: account.id } : null,
  );

  const isDeleted = accounts.isLive && !account;
  useEffect(() => {
    if (isDeleted) void eraseSession(session);
  }, [isDeleted, session]);

  if (account && (account.role !== "partner" || partner.record)) {
    return { record: { account, partner: partner.record }, status: "ready", retry: accounts.retry };
  }
  const { status, retry } = account ? partner : accounts;
  return { record: null, status: status === "ready" ? "loading" : status, retry };
}

export function useSignOut(): Action {
  const session = useSession();
  return useAction(() => signOut(session));
}
