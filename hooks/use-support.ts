import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useSession } from "@/context/session-context";
import { createDraft, getFileKeys } from "@/domain/drafts";
import { selectTickets } from "@/services/live/queries";
import type { Draft } from "@/types/drafts";
import type { SupportTicket } from "@/types/support";
import { type Action, useAction } from "./use-action";
import { useDraft } from "./use-draft";
import { type ListResult, useLiveList } from "./use-live-list";
import { useFocusedCallback } from "./use-navigation";

export function useTickets(): ListResult<SupportTicket> {
  return useLiveList(selectTickets(useSession().accountId));
}

interface NewTicket {
  draft: Draft;
  submit: Action<[fields: Pick<SupportTicket, "topic" | "text">]>;
}

export function useNewTicket(disputedPlate: string | null): NewTicket {
  const session = useSession();
  const draft = useDraft(
    (drafts) =>
      drafts.find(
        ({ subject }) => subject.type === "ticket" && subject.disputedPlate === disputedPlate,
      ) ?? createDraft(randomUUID(), { type: "ticket", disputedPlate }),
  );
  const openTickets = useFocusedCallback(() => router.dismissTo("/support"));
  const submit: NewTicket["submit"] = useAction(async (fields) => {
    const [photoKey = null] = getFileKeys(draft, "ticket");
    // The rules require a complete photo. Only what the queue has not yet sent is sent here.
    if (photoKey) await session.sendTask({ name: "upload", fileKey: photoKey, kind: "ticket" });
    await session.directWrites.createTicket({
      ...fields,
      id: draft.id,
      partnerId: session.accountId,
      photoKey,
      disputedPlate,
      status: "open",
      answer: null,
      createdAt: session.clock.getNow(),
    });
    await session.drafts.remove(draft.id);
    openTickets();
  });
  return { draft, submit };
}
