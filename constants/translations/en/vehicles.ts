export const vehicles = {
  title: "Vehicles",
  titleUrgent_one: "Vehicles, {{count}} needs attention",
  titleUrgent_other: "Vehicles, {{count}} need attention",
  add: "Add vehicle",
  emptyTitle: "Add your first vehicle",
  emptyText: "Keep its RC, insurance, fitness and permit at hand. It works without a signal too.",
  newVehicle: "New vehicle",
};

export const vehicle = {
  title: "Vehicle",
  papers: "Papers",
  seats_one: "{{count}} seat",
  seats_other: "{{count}} seats",
  ac: "AC",
  nonAc: "Non-AC",
  until: "Papers valid to {{date, day}}",
  documentEnds: "{{kind, documentKind}} ends {{relative}}",
  bookable: "It can take bookings until {{date, day}}, and there is nothing to do now.",
  bookableNoService:
    "It can take bookings until {{date, day}}, once you set its fares and switch a service on.",
  bookableRenew: "It can take bookings until {{date, day}}, so renew {{kind, documentKind}} now.",
  bookableInReview:
    "It can take bookings until {{date, day}}, and longer once your renewal is approved.",
  bookableAttention:
    "It can take bookings until {{date, day}}, but {{kind, documentKind}} needs your attention.",
  blocked: "It cannot take bookings ({{causes}}).",
  blockedUntil: {
    start: "It cannot take bookings ({{causes}}) until the approved paper starts on {{date, day}}.",
    submit: "It cannot take bookings ({{causes}}), so add {{kind, documentKind}} next.",
    resubmit: "It cannot take bookings ({{causes}}), so send {{kind, documentKind}} again.",
    renew: "It cannot take bookings ({{causes}}), so renew {{kind, documentKind}} now.",
    review: "It cannot take bookings yet ({{causes}}), and we will tell you when it can.",
  },
  causes: {
    expired: "{{names}} expired",
    rejected: "{{names}} rejected",
    revoked: "{{names}} withdrawn",
    missing: "{{names}} not sent",
    renewing: "{{names}} expired, renewal under review",
    not_started: "{{names}} not started",
    under_review: "{{names}} under review",
    plate: "its plate is no longer listed under you",
    partner: "your own papers are not approved",
  },
  pendingDetails: "These changes take effect when the RC is approved again.",
  addSimilar: "Add another like this",
  openExisting: "Open that vehicle",
  disputePlate: "This vehicle is mine",
  delete: "Delete vehicle",
  deleteText:
    "{{plate, plate}}, its papers and its photos will be erased, and its open requests declined. Past bookings stay.",
};

export const editor = {
  editTitle: "Edit vehicle",
  finishLater: "Finish later",
  progress: "Step {{number}} of {{total}}",
  continue: "Save and continue",
  save: "Save vehicle",
  regNumber: "Registration number",
  lockedHint:
    "The plate cannot change now. Other details change after our team checks them against the RC.",
  category: "Category",
  categoryHint: "For an auto-rickshaw or other three-wheeler, choose Mini.",
  makeModel: "Make and model",
  makeModelExample: "Maruti Dzire",
  year: "Year of manufacture",
  seats: "Passenger seats",
  seatsHint: "Leave out the driver. The count on the RC includes the driver.",
  unusualSeats:
    "{{seats}} is an unusual number of passenger seats for “{{category}}”. If it is right, carry on.",
  ac: "Air conditioned",
  photosGuide:
    "Customers see these photos. Add 1 to {{max}}: the front with its plate first, then the sides and seats.",
  photoCount_one: "{{count}} photo",
  photoCount_other: "{{count}} photos",
  skip: "Add this paper later",
  skipText: "What you entered for this paper will be cleared.",
  notAdded: "Not added yet",
  incomplete: "The vehicle stays a draft until all four papers are sent.",
  invalidStep: "“{{step}}” is incomplete or out of date.",
  openNamedStep: "Open “{{step}}”",
  openStep: "Open that step",
  steps: {
    details: "Vehicle details",
    photos: "Photos",
    rc: "Registration certificate (RC)",
    insurance: "Insurance",
    fitness: "Fitness certificate",
    permit: "Permit",
    review: "Check and save",
  },
};

export const board = {
  title: "Papers board",
  search: "Search by plate or last digits",
  emptyTitle: "No vehicles here",
  emptyText: "Try another filter or search.",
  daysLeft_zero: "Last day",
  daysLeft_one: "{{count}} day",
  daysLeft_other: "{{count}} days",
  filters: {
    action_needed: "Action needed",
    expiring: "Expiring",
    in_review: "In review",
    fine: "Fine",
  },
  renewals: {
    copy_under_review: "Copy sent",
    under_review: "Renewal sent",
    rejected: "Renewal rejected",
  },
};
