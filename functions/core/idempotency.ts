import { DAY_MS } from "@/constants/time";
import type { CallContext } from "./callable";
import { runInTransaction, type TransactionContext } from "./context";

const RECEIPT_RETENTION_MS = 180 * DAY_MS;

/** Runs `callback` in a transaction, unless the caller's `requestId` already has a stored result. */
export function runIdempotent<Result extends object>(
  context: CallContext,
  requestId: string,
  callback: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const receiptKey = `${context.caller.id}_${requestId}`;
  return runInTransaction(context, async (transactionContext) => {
    const { transaction, now } = transactionContext;
    const receipt = await transaction.get("requestReceipts", receiptKey);
    if (receipt) return receipt.result as Result;

    const result = await callback(transactionContext);
    transaction.set("requestReceipts", receiptKey, {
      result,
      deleteAt: new Date(now + RECEIPT_RETENTION_MS),
    });
    return result;
  });
}
