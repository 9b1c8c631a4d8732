import type { Booking } from "../bookings";
import type { Day, NoFields } from "../common";
import type { DocumentVersion, RejectCode } from "../documents";
import type { MarketRangeInput, Rates } from "../fares";
import type { SupportTicket } from "../support";
import type { Vehicle, VehicleCategory, VehicleDetails } from "../vehicles";

interface PageInput {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
}

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export interface ReviewItem {
  document: DocumentVersion;
  partnerName: string;
  /** The name that a driver's document must show; null for a vehicle's. */
  driverName: string | null;
}

export type DecisionInput =
  | { outcome: "approved"; number?: string; validFrom?: Day; expiryDate?: Day }
  | { outcome: "rejected" | "revoked"; code: RejectCode; reason: string; pageIndex?: number };

export type TripPlan = Pick<Booking, "service" | "startAt" | "endAt" | "days" | "quotedKm">;

export type BookingRequestInput = TripPlan & { bookingId: string } & Pick<
    Booking,
    "vehicleId" | "customerFirstName" | "maskedPhone" | "pickup" | "drop" | "routePolyline"
  >;

export interface BookableVehicle
  extends VehicleDetails, Pick<Vehicle, "id" | "partnerId" | "ac" | "photoKeys"> {
  city: string;
  state: string;
  rates: Rates;
  quotedFare: number;
}

/** The functions that the operator's back office and customer systems call. */
export interface StaffContracts {
  listReviewQueue: { input: PageInput; output: Page<ReviewItem> };
  findDocuments: { input: { plate: string } | { phone: string }; output: { items: ReviewItem[] } };
  decideDocument: { input: { documentId: string; decision: DecisionInput }; output: NoFields };
  releasePlate: {
    input: { requestId: string; plate: string; reserveForPartnerId?: string };
    output: NoFields;
  };

  setMarketRanges: { input: { ranges: MarketRangeInput[] }; output: NoFields };
  findBookableVehicles: {
    input: TripPlan & PageInput & { category?: VehicleCategory; state?: string };
    output: Page<BookableVehicle>;
  };
  createBookingRequest: {
    input: BookingRequestInput;
    output: Pick<Booking, "quotedFare" | "respondBy" | "status">;
  };
  cancelBookingRequest: { input: { bookingId: string; reason: string }; output: NoFields };
  listFlaggedTrips: { input: PageInput; output: Page<Booking> };

  listOpenTickets: { input: PageInput; output: Page<SupportTicket> };
  answerTicket: {
    input: { ticketId: string; answer: string; status: "answered" | "closed" };
    output: NoFields;
  };
}
