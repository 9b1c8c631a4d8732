import { dayInIndia } from "@/domain/calendar";
import type { Context } from "../core/context";
import { processRecords } from "../core/paging";
import { selectMatching, selectOverdueOwners } from "../core/queries";
import { refreshDriver } from "./driver-store";
import { propagateVerification } from "./partner-verification";
import { refreshVehicle } from "./vehicle-store";

/** Reconciles the drivers and vehicles whose `nextCheckOn` has come, for one partner or for all. */
export async function reconcileOverdueOwners(context: Context, partnerId?: string): Promise<void> {
  const today = dayInIndia(context.now);
  await Promise.all([
    processRecords(context, selectOverdueOwners("drivers", today, partnerId), (driver) =>
      refreshDriver(context, driver),
    ),
    processRecords(context, selectOverdueOwners("vehicles", today, partnerId), (vehicle) =>
      refreshVehicle(context, vehicle),
    ),
  ]);
}

export async function expireDocuments(context: Context): Promise<void> {
  await reconcileOverdueOwners(context);
  await processRecords(
    context,
    selectMatching("partners", { isPropagationPending: true }),
    (partner) => propagateVerification(context, partner),
  );
}
