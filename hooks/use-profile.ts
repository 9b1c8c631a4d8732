import { useSession } from "@/context/session-context";
import type { PartnerProfile } from "@/types/accounts";
import { type Action, useAction } from "./use-action";

export function useUpdateProfile(): Action<[fields: Partial<PartnerProfile>]> {
  const { directWrites, accountId } = useSession();
  return useAction((fields: Partial<PartnerProfile>) =>
    directWrites.updateProfile(accountId, fields),
  );
}
