import * as v from "valibot";
import {
  applyDecision,
  createDecisionNotification,
  isDecisionRecorded,
} from "@/domain/document-decision";
import {
  daySchema,
  idSchema,
  optionalTextSchema,
  shortStringSchema,
} from "@/domain/schemas/fields";
import { REJECT_CODES } from "@/types/documents";
import { defineCallable, requireRecord } from "../core/callable";
import { runInTransaction } from "../core/context";
import { sendNotification } from "../notifications/send-notification";
import { readDocumentOwner } from "./document-owner";

const decisionSchema = v.variant("outcome", [
  v.strictObject({
    outcome: v.literal("approved"),
    number: v.optional(shortStringSchema),
    validFrom: v.optional(daySchema),
    expiryDate: v.optional(daySchema),
  }),
  v.strictObject({
    outcome: v.picklist(["rejected", "revoked"]),
    code: v.picklist(REJECT_CODES),
    reason: optionalTextSchema,
    pageIndex: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
  }),
]);

export const decideDocument = defineCallable<"decideDocument">({
  role: "staff",
  schema: v.strictObject({ documentId: idSchema, decision: decisionSchema }),
  async handle(context, { documentId, decision }) {
    // Only the fields that name the owner are used, and they never change.
    const reference = requireRecord(
      await context.database.get("documents", documentId),
      "documentId",
    );
    return runInTransaction(context, async (transactionContext) => {
      const owner = await readDocumentOwner(transactionContext, reference);
      const stored = requireRecord(
        owner.versions.find(({ id }) => id === documentId),
        "documentId",
      );
      if (isDecisionRecorded(stored, decision)) return {};

      const decided = applyDecision(stored, decision, context.caller.id, context.now);
      sendNotification(
        transactionContext,
        { partnerId: owner.partnerId },
        createDecisionNotification(decided, owner.label),
      );
      await owner.commitVersions(
        owner.versions.map((version) => (version === stored ? decided : version)),
      );
      return {};
    });
  },
});
