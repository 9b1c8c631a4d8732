import * as v from "valibot";
import { fileKeySchema } from "@/domain/schemas/fields";
import { defineCallable } from "../core/callable";
import { runInTransaction } from "../core/context";
import { scheduleErasure } from "./erase-files";

export const deleteFile = defineCallable<"deleteFile">({
  role: "partner",
  schema: v.strictObject({ fileKey: fileKeySchema }),
  handle: (context, { fileKey }) =>
    runInTransaction(context, async (transactionContext) => {
      const file = await transactionContext.transaction.get("files", fileKey);
      if (file?.partnerId === context.caller.id && file.usedBy === null)
        scheduleErasure(transactionContext, file);
      return {};
    }),
});
