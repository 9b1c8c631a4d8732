import { dayInIndia } from "@/domain/calendar";
import { listChunkIndexes } from "@/domain/files";
import type { StoredFile } from "../core/collections";
import { type Context, runInTransaction, type TransactionContext } from "../core/context";
import { processRecords } from "../core/paging";
import { selectDueFiles } from "../core/queries";
import { getChunkKey } from "./chunks";

/**
 * Marks `file` in the transaction and deletes it after the commit. Deleted records count towards
 * a transaction's 10 MiB limit, so the chunks are deleted one by one.
 */
export function scheduleErasure(
  { database, transaction, now }: TransactionContext,
  file: StoredFile,
): void {
  transaction.set("files", file.id, {
    ...file,
    usedBy: null,
    eraseOn: dayInIndia(now),
    isErasing: true,
  });
  transaction.runAfterCommit(async () => {
    const chunkKeys = listChunkIndexes(file.byteCount).map((index) => getChunkKey(file.id, index));
    await Promise.all(chunkKeys.map((key) => database.delete("fileChunks", key)));
    await database.delete("files", file.id);
  });
}

export async function eraseUnusedFiles(context: Context): Promise<void> {
  const today = dayInIndia(context.now);
  await processRecords(context, selectDueFiles(today), ({ id }) =>
    runInTransaction(context, async (transactionContext) => {
      // A save may have used the file since the query ran.
      const file = await transactionContext.transaction.get("files", id);
      if (file?.eraseOn && file.eraseOn <= today) scheduleErasure(transactionContext, file);
    }),
  );
}
