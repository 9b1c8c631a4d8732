import { type Context, runInTransaction, type TransactionContext } from "../core/context";
import { processRecords } from "../core/paging";
import { selectDueDigests } from "../core/queries";
import { sendNotification } from "./send-notification";

async function sendDigest(context: TransactionContext, digestId: string): Promise<void> {
  const digest = await context.transaction.get("digests", digestId);
  if (!digest) return;
  const { partnerId, warningCount, finalWarningCount = 0, finalWarning } = digest;
  context.transaction.delete("digests", digestId);
  sendNotification(
    context,
    { partnerId },
    {
      code: finalWarning ? "final_digest" : "early_digest",
      params: { ...finalWarning, warningCount, finalWarningCount },
      target: { screen: "home" },
    },
  );
}

export async function sendDigests(context: Context): Promise<void> {
  await processRecords(context, selectDueDigests(context.now), ({ id }) =>
    runInTransaction(context, (transactionContext) => sendDigest(transactionContext, id)),
  );
}
