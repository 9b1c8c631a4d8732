export const fares = {
  title: "Services and fares",
  on: "On: customers can request it",
  off: "Off",
  hidden: "Hidden from customers for now",
  needsFares: "Set fares to switch it on",
  set: "Set fares",
  edit: "Edit fares",
  unverified: "Services can be switched on once the vehicle is verified. You can set fares now.",
  suspended:
    "Services are hidden while the vehicle is suspended. They return as they were once it is verified.",
  toggleHint: "Switching a service off stops new requests only. Accepted bookings stay.",
  range: "Market range: {{min}}–{{max}}",
  sameRate: "Same as the rate per km",
  copied: "These are your last fares for this category. Check them and save.",
  included: "Fuel and driver allowance are included.",
  extras: "Tolls and interstate tax are added to the bill. There is no surge and no deduction.",
  summaries: {
    hourly: "{{packageFare, rupees}} for {{packageHours}} hours and {{packageKm}} km",
    one_way: "{{perKmRate, rupees}} per km, at least {{minKm}} km",
    round_trip: "{{perKmRate, rupees}} per km, at least {{minKmPerDay}} km a day",
  },
};

export const requests = {
  title: "Requests",
  emptyTitle: "No requests now",
  emptyText:
    "Requests come for verified vehicles with a service switched on. You have 15 minutes to answer each.",
  countdown: "{{time}} left to answer",
  accept: "Accept",
  decline: "Decline",
  showDistance: "Show distance to pickup",
  distance: "Pickup is about {{km, number}} km away",
};

export const bookings = {
  title: "Bookings",
  driverTitle: "Trips",
  phases: { upcoming: "Upcoming", ongoing: "Ongoing", past: "Past" },
  emptyTitles: {
    upcoming: "Nothing coming up",
    ongoing: "No trip under way",
    past: "No past bookings",
  },
  emptyTexts: {
    upcoming: "Confirmed trips show here.",
    ongoing: "Open an upcoming booking to start its trip.",
    past: "Finished and cancelled bookings show here.",
  },
};

export const booking = {
  title: "Booking",
  pickup: "Pickup:",
  drop: "Drop:",
  km: "{{km, number}} km",
  days: "{{days}} days",
  map: "Map of pickup and drop",
  customer: "Customer",
  driver: "Driver",
  call: "Call customer",
  assignDriver: "Assign driver",
  changeDriver: "Change driver",
  cancel: "Cancel booking",
  flagged: "Needs a check",
  reason: "Reason",
  commonReasons: "Quick answers",
  reasons: {
    vehicle: "Vehicle not available",
    driver: "No driver available",
    distance: "Pickup is too far",
  },
  closedBy: {
    customer: "Cancelled by the customer: {{reason}}",
    partner: "Cancelled by the owner: {{reason}}",
    decline: "Declined: {{reason}}",
  },
  invalidWarning: "{{kind, documentKind}} is not approved, and this trip needs it.",
  lapseWarning:
    "{{kind, documentKind}} is valid only until {{date, day}}, before this trip's last day.",
};

export const trip = {
  steps: { start: "Start trip", end: "End trip", payment: "Payment received" },
  odoStart: "Odometer at start (km)",
  odoEnd: "Odometer at end (km)",
  tolls: "Tolls (₹)",
  interstateTax: "Interstate tax (₹)",
  hours: "Hours",
  minutes: "Minutes",
  correctionHint: "Change the figures below only if they are wrong. The first ones stay on record.",
  unusualDistance:
    "That is {{km, number}} km, and the quote was for {{quotedKm, number}} km. Check both readings.",
  confirmDistance: "Yes, the trip was {{km, number}} km",
  unusualCharges:
    "Tolls and tax come to {{charges, rupees}}, which is more than the fare. Type one total in each field.",
  confirmCharges: "Yes, tolls and tax were {{charges, rupees}}",
  paymentQuestion: "How did the customer pay {{amount, rupees}}?",
  startFigures: "Odometer {{odoStart, number}}",
  endFigures:
    "Odometer {{odoStart, number}} to {{odoEnd, number}}, tolls {{tolls, rupees}}, tax {{interstateTax, rupees}}",
  conflictIntro: "This trip is recorded, and our team has been asked to check it.",
  conflicts: {
    booking_cancelled: "The booking had been cancelled.",
    booking_changed: "The booking had changed.",
    driver_unassigned: "The booking had no driver.",
    driver_reassigned: "It had been given to another driver.",
    start_too_early: "It started more than 2 hours early.",
    start_too_late: "It started after its booked time had ended.",
    vehicle_not_verified: "The vehicle was suspended.",
    licence_not_valid: "The driver's licence was not valid.",
    recorded_twice: "It was also recorded with these other figures:",
  },
};

export const bill = {
  title: "Bill",
  odometer: "Odometer {{odoStart, number}} to {{odoEnd, number}}",
  firstReading: "The start reading was first entered as {{reading, number}}.",
  total: "Final amount",
  paid: "Payment received: {{method}}",
  lines: {
    package: "Package",
    distance: "{{quantity, number}} km × {{rate, rupees}}",
    minimum_distance: "Minimum {{quantity, number}} km × {{rate, rupees}}",
    extra_hours: "Extra {{quantity}} h × {{rate, rupees}}",
    extra_km: "Extra {{quantity, number}} km × {{rate, rupees}}",
    tolls: "Tolls",
    interstate_tax: "Interstate tax",
    rounding: "Rounding",
  },
};
