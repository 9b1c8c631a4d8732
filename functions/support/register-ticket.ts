import { type Context, runInTransaction } from "../core/context";
import { createFileUsage, updateFileUsage } from "../files/file-usage";

/** Completes a ticket that its owner wrote directly: sets the server's time and retains its photo. */
export function registerTicket(context: Context, ticketId: string): Promise<void> {
  return runInTransaction(context, async (transactionContext) => {
    const { transaction, now } = transactionContext;
    const ticket = await transaction.get("supportTickets", ticketId);
    if (!ticket) return;
    await updateFileUsage(transactionContext, {
      partnerId: ticket.partnerId,
      recordPath: `supportTickets/${ticketId}`,
      before: new Map(),
      after: createFileUsage({ ticket: ticket.photoKey ? [ticket.photoKey] : [] }),
      erasesReleasedFiles: false,
    });
    transaction.set("supportTickets", ticketId, { ...ticket, createdAt: now });
  });
}
