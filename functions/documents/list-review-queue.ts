import { defineCallable } from "../core/callable";
import { pageInputSchema, readPage } from "../core/paging";
import { selectReviewQueue } from "../core/queries";
import { createReviewItems } from "./review-items";

export const listReviewQueue = defineCallable<"listReviewQueue">({
  role: "staff",
  schema: pageInputSchema,
  async handle(context, { cursor }) {
    const page = await readPage(context, selectReviewQueue(), cursor);
    return { ...page, items: await createReviewItems(context, page.items) };
  },
});
