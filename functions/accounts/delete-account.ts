import { assertNoBlockingBookings } from "../bookings/availability";
import { defineCallable, noFieldsSchema } from "../core/callable";
import { runInTransaction } from "../core/context";
import { selectOpenBookings } from "../core/queries";
import { eraseAccount } from "./erase-accounts";
import { hashPhone } from "./phone-numbers";

export const deleteAccount = defineCallable<"deleteAccount">({
  role: "any",
  schema: noFieldsSchema,
  handle: (context) =>
    runInTransaction(context, async ({ transaction, now }) => {
      const { id, phone, role, partnerId } = context.caller;
      if (partnerId !== null) {
        const driverId = role === "driver" ? id : undefined;
        assertNoBlockingBookings(
          await transaction.query(selectOpenBookings({ partnerId, driverId })),
          now,
        );
      }

      // Access and new requests end with this commit. A job repeats the erasure until it is complete.
      transaction.delete("accounts", id);
      transaction.delete("phoneNumbers", hashPhone(phone));
      transaction.delete("partners", id);
      transaction.set("accountDeletions", id, { id });
      transaction.runAfterCommit(() => eraseAccount(context, id));
      return {};
    }),
});
