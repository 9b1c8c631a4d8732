import * as v from "valibot";
import { idSchema, textSchema } from "@/domain/schemas/fields";
import { defineCallable, requireRecord } from "../core/callable";
import { runInTransaction } from "../core/context";
import { sendNotification } from "../notifications/send-notification";

export const answerTicket = defineCallable<"answerTicket">({
  role: "staff",
  schema: v.strictObject({
    ticketId: idSchema,
    answer: textSchema,
    status: v.picklist(["answered", "closed"]),
  }),
  handle: (callContext, { ticketId, answer, status }) =>
    runInTransaction(callContext, async (context) => {
      const ticket = requireRecord(
        await context.transaction.get("supportTickets", ticketId),
        "ticketId",
      );
      context.transaction.set("supportTickets", ticketId, { ...ticket, answer, status });
      if (ticket.answer !== answer) {
        sendNotification(
          context,
          { partnerId: ticket.partnerId },
          { code: "ticket_answered", params: {}, target: { screen: "support" } },
        );
      }
      return {};
    }),
});
