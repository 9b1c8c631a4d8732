import type { Database } from "@/functions/core/database";

const MAX_ATTEMPTS = 5;

/**
 * The emulator can report a transaction that lost a lock as INVALID_ARGUMENT. The SDK retries
 * ABORTED but not that, so this adds the retry.
 */
export function addTransactionRetry(database: Database): Database {
  return {
    ...database,
    async runTransaction(callback) {
      for (let attempt = 1; ; attempt += 1) {
        try {
          return await database.runTransaction(callback);
        } catch (error) {
          const isClosed = String(error).includes("Transaction is invalid or closed");
          if (!isClosed || attempt === MAX_ATTEMPTS) throw error;
        }
      }
    },
  };
}
