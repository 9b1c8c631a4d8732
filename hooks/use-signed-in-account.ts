import { useEffect } from "react";
import type { SignedInAccount } from "@/context/account-context";
import { useSession } from "@/context/session-context";
import { eraseSession, signOut } from "@/services/session";
import { type Action, useAction } from "./use-action";
import { type RecordResult, useLiveList } from "./use-live-list";

/** Loads the account and its partner. An account that the server has deleted is signed out. */
export function useSignedInAccount(): RecordResult<SignedInAccount> {
  const session = useSession();
  const accounts = useLiveList({ collection: "accounts", key: session.accountId });
  const [account] = accounts.items;
  const partners = useLiveList(
    account?.role === "partner" ? { collection: "partners", key: account.id } : null,
  );

  const [partner = null] = partners.items;

  // Losing access to the partner means that the account has changed, so it is read again.
  const reloadAccount = accounts.retry;
  useEffect(() => {
    if (partners.hasFailed) reloadAccount();
  }, [partners.hasFailed, reloadAccount]);

  const isDeleted = accounts.isLive && !account;
  useEffect(() => {
    if (isDeleted) void eraseSession(session);
  }, [isDeleted, session]);

  if (account && (account.role !== "partner" || partner)) {
    return { record: { account, partner }, status: "ready", retry: accounts.retry };
  }
  const { status, retry } = account ? partners : accounts;
  return { record: null, status: status === "ready" ? "loading" : status, retry };
}

export function useSignOut(): Action {
  const session = useSession();
  return useAction(() => signOut(session));
}

export function useDeleteAccount(): Action {
  const session = useSession();
  return useAction(async () => {
    await session.callFunction("deleteAccount", {});
    await eraseSession(session);
  });
}
