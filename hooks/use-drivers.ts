import { randomUUID } from "expo-crypto";
import { useSession } from "@/context/session-context";
import { createDraft } from "@/domain/drafts";
import { selectDrivers } from "@/services/live/queries";
import { submitDraft } from "@/services/queue/unsent-work";
import type { Driver } from "@/types/accounts";
import type { DocumentInput } from "@/types/documents";
import type { Draft, DriverValues } from "@/types/drafts";
import { type Action, useAction } from "./use-action";
import { useDraft } from "./use-draft";
import { type ListResult, type RecordResult, useLiveList, useRecordById } from "./use-live-list";
import { goBack } from "./use-navigation";

export function useDrivers(): ListResult<Driver> {
  return useLiveList(selectDrivers(useSession().accountId));
}

export function useDriver(driverId: string | null): RecordResult<Driver> {
  return useRecordById("drivers", { partnerId: useSession().accountId }, driverId);
}

interface NewDriver {
  draft: Draft;
  submit: Action<[driver: DriverValues, licence: Omit<DocumentInput, "id">]>;
}

/** Continues the draft with `draftId`, or by default any unfinished one. */
export function useNewDriver(draftId: string | undefined): NewDriver {
  const session = useSession();
  const draft = useDraft(
    (drafts) =>
      drafts.find(({ id, subject }) => (draftId ? id === draftId : subject.type === "driver")) ??
      createDraft(randomUUID(), { type: "driver" }),
  );
  const submit: NewDriver["submit"] = useAction(async (driver, licence) => {
    const input = { ...driver, requestId: randomUUID(), licence: { ...licence, id: randomUUID() } };
    await submitDraft(session, { name: "addDriver", input, draft });
    goBack();
  });
  return { draft, submit };
}
