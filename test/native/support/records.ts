import { HOUR_MS } from "@/constants/time";
import { createBooking, setBookingDriver, updateBookingPhase } from "@/domain/bookings";
import { dayInIndia } from "@/domain/calendar";
import { createVehicle, reconcileVehicle } from "@/domain/reconcile/vehicle";

/** Noon on 10 March 2027 in India. */
export const NOW = Date.parse("2027-03-10T06:30:00Z");
export const PARTNER_ID = "partner-1";

export const ACCOUNT = {
  id: PARTNER_ID,
  phone: "9000048210",
  role: "partner",
  partnerId: PARTNER_ID,
  invitations: [],
  createdAt: NOW,
};

export const PARTNER = {
  id: PARTNER_ID,
  phone: ACCOUNT.phone,
  type: "solo",
  name: "Sample Owner",
  businessName: null,
  city: "Bengaluru",
  state: "KA",
  upiId: null,
  language: "en",
  verification: "verified",
  isPropagationPending: false,
  createdAt: NOW,
};

const VEHICLE_DETAILS = {
  regNumber: "KA01AB1234",
  category: "sedan",
  makeModel: "Maruti Dzire",
  year: 2022,
  seats: 4,
};

function createApprovedVersion([kind, expiryDate]) {
  return {
    id: `${kind}-1`,
    kind,
    partnerId: PARTNER_ID,
    ownerType: "vehicle",
    ownerId: "vehicle-1",
    number: `${kind.toUpperCase()}-4821`,
    validityBasis: "printed",
    validFrom: null,
    printedExpiryDate: expiryDate,
    authorisationExpiryDate: null,
    expiryDate,
    permitKind: kind === "permit" ? "contract_carriage" : null,
    pageKeys: [`${kind}.jpg`],
    fileKey: `${kind}.jpg`,
    regNumber: VEHICLE_DETAILS.regNumber,
    vehicleDetails: kind === "rc" ? VEHICLE_DETAILS : null,
    status: "approved",
    rejectCode: null,
    rejectReason: null,
    rejectPageIndex: null,
    decisions: [{ outcome: "approved", staffId: "staff-1", at: NOW, corrections: [] }],
    isUrgent: false,
    createdAt: NOW,
    updatedAt: NOW,
  };
}

/** A verified vehicle whose insurance ends in 21 days. */
export const { vehicle: VEHICLE, versions: VERSIONS } = reconcileVehicle(
  {
    vehicle: {
      ...createVehicle("vehicle-1", PARTNER_ID, VEHICLE_DETAILS, NOW),
      photoKeys: ["front.jpg"],
      revision: 1,
      holdsPlate: true,
      isPartnerVerified: true,
    },
    versions: Object.entries({
      rc: "2037-01-31",
      insurance: "2027-03-31",
      fitness: "2028-06-30",
      permit: "2030-09-30",
    }).map(createApprovedVersion),
  },
  dayInIndia(NOW),
);

const REQUEST = {
  bookingId: "booking-1",
  vehicleId: VEHICLE.id,
  customerFirstName: "Sample",
  maskedPhone: "+910000000001",
  service: "one_way",
  pickup: { lat: 12.97, lng: 77.59, address: "MG Road, Bengaluru" },
  drop: { lat: 12.3, lng: 76.65, address: "Mysuru Palace" },
  routePolyline: null,
  startAt: NOW + HOUR_MS,
  endAt: null,
  days: 1,
  quotedKm: 150,
};
const RATES = { type: "one_way", perKmRate: 14, extraKmRate: 14, minKm: 130 };

/** An assigned booking that starts in an hour. */
export const BOOKING = updateBookingPhase(
  setBookingDriver(createBooking(REQUEST, VEHICLE, RATES, NOW), PARTNER),
  NOW,
);
