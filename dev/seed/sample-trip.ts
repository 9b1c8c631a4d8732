import { encode } from "@mapbox/polyline";
import type { BookingRequestInput } from "@/types/contracts/staff";

export const SAMPLE_TRIP: Omit<BookingRequestInput, "bookingId" | "vehicleId" | "startAt"> = {
  service: "one_way",
  endAt: null,
  days: 1,
  quotedKm: 150,
  customerFirstName: "Sample",
  maskedPhone: "+910000000001",
  pickup: { lat: 12.978, lng: 77.57, address: "City railway station, Bengaluru" },
  drop: { lat: 12.305, lng: 76.655, address: "Mysore Palace, Mysuru" },
  routePolyline: encode([
    [12.978, 77.57],
    [12.72, 77.28],
    [12.58, 77.04],
    [12.52, 76.89],
    [12.42, 76.69],
    [12.305, 76.655],
  ]),
};
