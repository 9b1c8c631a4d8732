import * as v from "valibot";
import { getBookingStatus } from "@/domain/bookings";
import { getOfferId } from "@/domain/offers";
import type { VehicleAggregate } from "@/domain/reconcile/vehicle";
import { idSchema } from "@/domain/schemas/fields";
import { SERVICE_TYPES } from "@/types/fares";
import { assertNoBlockingBookings } from "../bookings/availability";
import { writeBooking } from "../bookings/booking-store";
import { defineCallable } from "../core/callable";
import { runInTransaction, type TransactionContext } from "../core/context";
import { selectOpenBookings } from "../core/queries";
import { updateFileUsage } from "../files/file-usage";
import {
  getVehicleFileUsage,
  moveVehicleCount,
  readVehicleAggregate,
} from "../reconcile/vehicle-store";

export async function eraseVehicle(
  context: TransactionContext,
  aggregate: VehicleAggregate,
): Promise<void> {
  const { transaction } = context;
  const { id, partnerId, regNumber, holdsPlate, urgency } = aggregate.vehicle;
  await updateFileUsage(context, {
    partnerId,
    recordPath: `vehicles/${id}`,
    before: getVehicleFileUsage(aggregate),
    after: new Map(),
    erasesReleasedFiles: true,
  });
  for (const version of aggregate.versions) transaction.delete("documents", version.id);
  for (const type of SERVICE_TYPES) transaction.delete("serviceOffers", getOfferId(id, type));
  if (holdsPlate) transaction.delete("plates", regNumber);
  transaction.delete("vehicles", id);
  moveVehicleCount(transaction, partnerId, urgency, null);
}

export const deleteVehicle = defineCallable<"deleteVehicle">({
  role: "partner",
  schema: v.strictObject({ vehicleId: idSchema }),
  handle: (callContext, { vehicleId }) =>
    runInTransaction(callContext, async (context) => {
      const { transaction, now } = context;
      const partnerId = callContext.caller.id;
      const aggregate = await readVehicleAggregate(transaction, partnerId, vehicleId);
      if (!aggregate) return {};

      const bookings = await transaction.query(selectOpenBookings({ partnerId, vehicleId }));
      assertNoBlockingBookings(bookings, now);
      for (const booking of bookings) {
        if (getBookingStatus(booking, now) === "requested") {
          writeBooking(context, { ...booking, status: "declined" });
        }
      }
      await eraseVehicle(context, aggregate);
      return {};
    }),
});
