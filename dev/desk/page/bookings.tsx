import { type ReactNode, useState } from "react";
import { HOUR_MS } from "@/constants/time";
import { formatRupees } from "@/domain/format";
import { formatPlate } from "@/domain/plate";
import type { BookableVehicle, TripPlan } from "@/types/contracts/staff";
import type { ServiceType } from "@/types/fares";
import { SAMPLE_TRIP } from "../../seed/sample-trip";
import { callAsStaff } from "./api";
import { ActionForm, Field, type Fields, FileLink, PagedList } from "./controls";

function createPlan({ service, hours, days, quotedKm }: Fields): TripPlan {
  const startAt = Math.round(Date.now() + Number(hours) * HOUR_MS);
  return {
    service: service as ServiceType,
    startAt,
    endAt: null,
    days: Number(days),
    quotedKm: Number(quotedKm),
  };
}

export function Customer(): ReactNode {
  const [plan, setPlan] = useState<TripPlan | null>(null);
  const [requests, setRequests] = useState<{ bookingId: string; plate: string }[]>([]);

  async function requestVehicle(
    { id, regNumber }: BookableVehicle,
    tripPlan: TripPlan,
  ): Promise<void> {
    const bookingId = crypto.randomUUID();
    await callAsStaff("createBookingRequest", {
      ...SAMPLE_TRIP,
      ...tripPlan,
      bookingId,
      vehicleId: id,
    });
    setRequests([{ bookingId, plate: formatPlate(regNumber) }, ...requests]);
  }

  return (
    <>
      <ActionForm label="Find vehicles" onSubmit={(fields) => setPlan(createPlan(fields))}>
        <Field name="service" label="Service" options={["one_way", "round_trip", "hourly"]} />
        <Field name="hours" label="Starts in (hours)" defaultValue={1} />
        <Field name="days" label="Days" defaultValue={1} />
        <Field name="quotedKm" label="Km" defaultValue={150} />
      </ActionForm>
      {requests.map(({ bookingId, plate }) => (
        <ActionForm
          key={bookingId}
          label={`Cancel booking of ${plate}`}
          onSubmit={({ reason = "" }) => callAsStaff("cancelBookingRequest", { bookingId, reason })}
        >
          <Field name="reason" label="Reason" defaultValue="Plans changed" />
        </ActionForm>
      ))}
      {plan && (
        <PagedList
          key={plan.startAt}
          name={JSON.stringify(plan)}
          loadPage={(cursor) => callAsStaff("findBookableVehicles", { ...plan, cursor })}
          renderItem={(vehicle) => (
            <article key={vehicle.id} aria-label={formatPlate(vehicle.regNumber)}>
              <h3>
                {[
                  formatPlate(vehicle.regNumber),
                  vehicle.makeModel,
                  formatRupees(vehicle.quotedFare),
                ].join(", ")}
              </h3>
              {vehicle.photoKeys.map((fileKey) => (
                <FileLink key={fileKey} fileKey={fileKey} />
              ))}
              <ActionForm label="Request" onSubmit={() => requestVehicle(vehicle, plan)} />
            </article>
          )}
        />
      )}
    </>
  );
}

export function FlaggedTrips(): ReactNode {
  return (
    <PagedList
      name="flagged"
      loadPage={(cursor) => callAsStaff("listFlaggedTrips", { cursor })}
      renderItem={({ id, vehicle, conflicts }) => (
        <article key={id}>
          {vehicle?.regNumber}: {conflicts.join(", ")}
        </article>
      )}
    />
  );
}
