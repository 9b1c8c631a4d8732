import { type Context, runInTransaction, type TransactionContext } from "../core/context";
import { processRecords } from "../core/paging";
import { selectDueDigests } from "../core/queries";
import { readCurrentWarnings } from "./digest-store";
import { sendNotification } from "./send-notification";

async function sendDigest(context: TransactionContext, digestId: string): Promise<void> {
  const digest = await context.transaction.get("digests", digestId);
  if (!digest) return;
  context.transaction.delete("digests", digestId);
  const warnings = await readCurrentWarnings(context, digest);
  if (warnings.length === 0) return;

  const finalWarnings = warnings.filter(({ code }) => code === "final_warning");
  sendNotification(
    context,
    { partnerId: digest.partnerId },
    {
      code: finalWarnings.length > 0 ? "final_digest" : "early_digest",
      params: {
        // The SMS names one document.
        ...finalWarnings[0]?.params,
        warningCount: warnings.length,
        finalWarningCount: finalWarnings.length,
      },
      target: { screen: "home" },
    },
  );
}

export async function sendDigests(context: Context): Promise<void> {
  await processRecords(context, selectDueDigests(context.now), ({ id }) =>
    runInTransaction(context, (transactionContext) => sendDigest(transactionContext, id)),
  );
}
