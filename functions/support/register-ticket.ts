import { AppError } from "@/domain/app-error";
import type { EpochMs } from "@/types/common";
import type { SupportTicket } from "@/types/support";
import { type Context, runInTransaction, type TransactionContext } from "../core/context";
import { createFileUsage, updateFileUsage } from "../files/file-usage";

/** Resolves to `photoKey`, or to null if the file was erased or used since the rules checked it. */
async function retainPhoto(
  context: TransactionContext,
  { id, partnerId, photoKey }: SupportTicket,
): Promise<string | null> {
  if (photoKey === null) return null;
  try {
    await updateFileUsage(context, {
      partnerId,
      recordPath: `supportTickets/${id}`,
      before: new Map(),
      after: createFileUsage({ ticket: [photoKey] }),
      erasesReleasedFiles: false,
    });
    return photoKey;
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}

/** Completes a ticket that its owner wrote directly: sets the server's time and retains its photo. */
export function registerTicket(
  context: Context,
  ticketId: string,
  createdAt: EpochMs,
): Promise<void> {
  return runInTransaction(context, async (transactionContext) => {
    const { transaction } = transactionContext;
    const ticket = await transaction.get("supportTickets", ticketId);
    if (!ticket) return;
    const photoKey = await retainPhoto(transactionContext, ticket);
    transaction.set("supportTickets", ticketId, { ...ticket, photoKey, createdAt });
  });
}
