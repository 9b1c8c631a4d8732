import { useAccount } from "@/context/account-context";
import { getBookingPhase } from "@/domain/bookings";
import { isVehicleKind } from "@/domain/document-kinds";
import { removeDuplicates } from "@/domain/records";
import { getLapseTime, isTripUncovered } from "@/domain/trip-coverage";
import { applyTripAction } from "@/domain/trips";
import { MINUTE_MS } from "@/constants/time";
import {
  type BookingScope,
  selectBookings,
  selectBookingsEndingAfter,
} from "@/services/live/queries";
import type { Booking, BookingPhase } from "@/types/bookings";
import type { OwnedDocument } from "@/types/documents";
import type { NamedTask, QueueItem } from "@/types/queue";
import { useClock } from "./use-clock";
import {
  type ListResult,
  type RecordResult,
  useIsOffline,
  useLiveList,
  useRecordById,
} from "./use-live-list";
import { useAcknowledgedTasks, useQueuedTasks, useUnconfirmedTasks } from "./use-queue";

type TripTask = NamedTask<"recordTripAction">;

export function useBookingScope(): BookingScope {
  const { id, role, partnerId } = useAccount().account;
  return { partnerId: partnerId ?? id, driverId: role === "driver" ? id : undefined };
}

/** Lists the trip actions that the stored bookings may not show yet, oldest first. */
function useLocalTripTasks(): TripTask[] {
  const acknowledged = useAcknowledgedTasks("recordTripAction").map(({ task }) => task);
  const items = useQueuedTasks("recordTripAction");
  const refusedIds = items
    .filter(({ status }) => status === "refused")
    .map(({ task }) => task.booking.id);
  const queued = items
    .map(({ task }) => task)
    .filter(({ booking }) => !refusedIds.includes(booking.id));
  return [...acknowledged, ...queued];
}

function applyTasks(booking: Booking, tasks: TripTask[]): Booking {
  return tasks
    .filter((task) => task.booking.id === booking.id)
    .reduce((current, task) => applyTripAction(current, task.input.action), booking);
}

/** Lists the stored upcoming and ongoing bookings, without the local trip actions. */
export function useOpenBookings(): Booking[] {
  const scope = useBookingScope();
  const upcoming = useLiveList(selectBookings(scope, "upcoming"));
  const ongoing = useLiveList(selectBookings(scope, "ongoing"));
  return [...upcoming.items, ...ongoing.items];
}

/** Lists the bookings that a trip action may have moved to a list that does not have them yet. */
function useLocallyChangedBookings(): Booking[] {
  const queuedItems = useQueuedTasks("recordTripAction");
  const isOffline = useIsOffline();
  const openIds = useOpenBookings().map(({ id }) => id);
  // Online, an acknowledged trip that has left both open lists is in the server's Past.
  return useUnconfirmedTasks("recordTripAction")
    .filter(
      (item) => isOffline || queuedItems.includes(item) || openIds.includes(item.task.booking.id),
    )
    .map(({ task }) => task.booking);
}

/** An expired request stays listed, marked as expired, until the server moves it to the past. */
export function useRequests(): ListResult<Booking> {
  return useLiveList(selectBookings(useBookingScope(), "request"));
}

export function useBookings(phase: Exclude<BookingPhase, "request">): ListResult<Booking> {
  const list = useLiveList(selectBookings(useBookingScope(), phase));
  const tasks = useLocalTripTasks();
  const changedBookings = useLocallyChangedBookings();
  const nextMinute = useClock((now) => Math.ceil(now / MINUTE_MS) * MINUTE_MS);
  const items = removeDuplicates([...changedBookings, ...list.items])
    .map((booking) => applyTasks(booking, tasks))
    .filter((booking) => getBookingPhase(booking, nextMinute) === phase);
  return { ...list, items, status: items.length > 0 ? "ready" : list.status };
}

export function useBooking(bookingId: string): RecordResult<Booking> {
  const result = useRecordById("bookings", useBookingScope(), bookingId);
  const tasks = useLocalTripTasks();
  const booking = result.record ?? tasks.find((task) => task.booking.id === bookingId)?.booking;
  return booking ? { ...result, status: "ready", record: applyTasks(booking, tasks) } : result;
}

export function useQueuedTripActions(bookingId: string): QueueItem[] {
  return useQueuedTasks("recordTripAction").filter(({ task }) => task.booking.id === bookingId);
}

/** Lists the upcoming bookings that an expiring or lapsed document does not cover. */
export function useBookingsAtRisk({ ownerId, state }: OwnedDocument): Booking[] {
  const { partnerId } = useBookingScope();
  const owner = isVehicleKind(state.kind) ? { vehicleId: ownerId } : { driverId: ownerId };
  const lapseTime = state.status === "valid" ? null : getLapseTime(state);
  const { items } = useLiveList(
    lapseTime === null ? null : selectBookingsEndingAfter(partnerId, owner, lapseTime),
  );
  return items.filter((booking) => isTripUncovered(state, booking));
}
