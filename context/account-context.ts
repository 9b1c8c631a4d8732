import { createContext, use } from "react";
import type { Account, Partner } from "@/types/accounts";

export interface SignedInAccount {
  account: Account;
  /** Set exactly when the role is `partner`. */
  partner: Partner | null;
}

export const AccountContext = createContext<SignedInAccount | null>(null);

export function useAccount(): SignedInAccount {
  const value = use(AccountContext);
  if (!value) throw new Error("useAccount requires a loaded account");
  return value;
}

export function usePartner(): Partner {
  const { partner, account } = useAccount();
  if (!partner) throw new Error(`usePartner requires the role partner, not ${account.role}`);
  return partner;
}
