import { useEffect, useState } from "react";
import type { GenericSchema, InferOutput } from "valibot";
import { useStore } from "zustand";
import { useSession } from "@/context/session-context";
import { discardDraft } from "@/services/queue/unsent-work";
import type { Draft, DraftForms } from "@/types/drafts";
import { type Action, useAction } from "./use-action";
import { type Form, useSchemaForm } from "./use-schema-form";

export function useDrafts(): Draft[] {
  return Object.values(useStore(useSession().drafts.store, (state) => state.drafts));
}

/** Returns the stored draft with the initial draft's id. Nothing is stored until the first change. */
export function useDraft(createInitialDraft: (storedDrafts: Draft[]) => Draft): Draft {
  const { store } = useSession().drafts;
  const [draft, setDraft] = useState(() =>
    createInitialDraft(Object.values(store.getState().drafts)),
  );
  const storedDraft = useStore(store, ({ drafts }) => drafts[draft.id]);
  // The last stored state is kept, so a submitted form does not empty while its screen closes.
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);
  return storedDraft ?? draft;
}

/** Creates a form that starts from one section of `draft` and stores every change there. */
export function useDraftForm<Section extends keyof DraftForms, Schema extends GenericSchema>(
  draft: Draft,
  section: Section,
  schema: Schema,
  blankValues: DraftForms[Section],
): Form<DraftForms[Section], InferOutput<Schema>> {
  const { drafts } = useSession();
  const form = useSchemaForm<DraftForms[Section], Schema>(
    schema,
    draft.forms[section] ?? blankValues,
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name }) {
          // Registering a field also reports values, without a `name`.
          if (name)
            void drafts.update(draft, (current) => ({
              ...current,
              forms: { ...current.forms, [section]: { ...values } },
            }));
        },
      }),
    [form, drafts, draft, section],
  );
  return form;
}

export function useDiscardDraft(draft: Draft): Action {
  const session = useSession();
  return useAction(() => discardDraft(session, draft));
}
