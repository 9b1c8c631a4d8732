import { defineCallable } from "../core/callable";
import { pageInputSchema, readPage } from "../core/paging";
import { selectFlaggedTrips } from "../core/queries";

export const listFlaggedTrips = defineCallable<"listFlaggedTrips">({
  role: "staff",
  schema: pageInputSchema,
  handle: (context, { cursor }) => readPage(context, selectFlaggedTrips(), cursor),
});
