import { GrpcStatus } from "firebase-admin/firestore";
import pLimit from "p-limit";
import type { Database } from "@/functions/core/database";

/** The emulator can report a transaction that lost a lock as INVALID_ARGUMENT, which is not retried. */
function rethrowClosedAsAborted(error: Error): never {
  const isClosed = error.message.includes("Transaction is invalid or closed");
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/**
 * Runs the retries of aborted transactions one at a time; first attempts stay concurrent. The
 * emulator ends a deadlock only by a lock timeout, so concurrent retries can abort each other forever.
 */
export function addTransactionRetry(database: Database): Database {
  const runSerially = pLimit(1);

  /** Resolves to the function that releases the mutex. */
  function acquireMutex(): Promise<() => void> {
    return new Promise((resolve) => {
      void runSerially(() => new Promise<void>((release) => resolve(release)));
    });
  }

  return {
    ...database,
    runTransaction(callback) {
      let attemptCount = 0;
      let releaseMutex: (() => void) | undefined;
      return database
        .runTransaction(async (transaction) => {
          attemptCount += 1;
          if (attemptCount > 1) releaseMutex ??= await acquireMutex();
          // The callback's own tasks after the commit can start transactions.
          transaction.runAfterCommit(async () => releaseMutex?.());
          return callback(transaction).catch(rethrowClosedAsAborted);
        })
        .finally(() => releaseMutex?.());
    },
  };
}
