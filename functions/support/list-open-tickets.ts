import { defineCallable } from "../core/callable";
import { pageInputSchema, readPage } from "../core/paging";
import { selectOpenTickets } from "../core/queries";

export const listOpenTickets = defineCallable<"listOpenTickets">({
  role: "staff",
  schema: pageInputSchema,
  handle: (context, { cursor }) => readPage(context, selectOpenTickets(), cursor),
});
