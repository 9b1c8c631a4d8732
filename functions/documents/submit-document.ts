import * as v from "valibot";
import { appendVersion } from "@/domain/document-versions";
import { documentSchema } from "@/domain/schemas/document";
import { idSchema } from "@/domain/schemas/fields";
import { defineCallable } from "../core/callable";
import { runInTransaction } from "../core/context";
import { readDocumentOwner } from "./document-owner";

export const submitDocument = defineCallable<"submitDocument">({
  role: "partner",
  schema: v.strictObject({ ownerId: idSchema, document: documentSchema }),
  handle: (context, { ownerId, document }) =>
    runInTransaction(context, async (transactionContext) => {
      const partnerId = context.caller.id;
      const owner = await readDocumentOwner(transactionContext, {
        partnerId,
        ownerId,
        kind: document.kind,
      });
      const isRepeat = owner.versions.some(({ id }) => id === document.id);
      if (!isRepeat)
        await owner.commitVersions(appendVersion(owner.versions, document, owner, context.now));
      return {};
    }),
});
