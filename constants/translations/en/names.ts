export const documentKinds = {
  rc: "RC",
  insurance: "Insurance",
  fitness: "Fitness",
  permit: "Permit",
  aadhaar: "Aadhaar",
  licence: "Driving licence",
  gst: "GST",
  pan: "PAN",
};

export const rejectCodes = {
  unreadable: "The picture is not clear enough to read",
  page_missing: "A page or side is missing",
  wrong_document: "This is a different paper",
  details_mismatch: "The details typed do not match the paper",
  expired: "The paper has expired",
  not_commercial: "It is not for a commercial passenger vehicle",
  hire_not_allowed: "This permit does not allow hire with a driver",
  not_masked: "The full Aadhaar number is showing",
  other: "It could not be accepted",
};

export const categories = {
  mini: "Mini",
  sedan: "Sedan",
  suv: "SUV",
  muv: "MUV",
  tempo: "Tempo traveller",
  minibus: "Minibus",
  bus: "Bus",
  luxury_coach: "Luxury coach",
};

export const documentStatuses = {
  missing: "Not sent",
  uploaded: "Uploaded",
  under_review: "Under review",
  approved: "Approved",
  valid: "Approved",
  expiring: "Expiring",
  not_started: "Starts later",
  expired: "Expired",
  rejected: "Rejected",
  revoked: "Withdrawn",
  superseded: "Replaced",
};

export const vehicleStatuses = {
  draft: "Draft",
  under_review: "Under review",
  verified: "Verified",
  suspended: "Suspended",
};

export const bookingStatuses = {
  requested: "New request",
  accepted: "Needs a driver",
  assigned: "Confirmed",
  started: "On trip",
  unpaid: "Payment due",
  completed: "Completed",
  declined: "Declined",
  expired: "Expired",
  not_started: "Never started",
  cancelled: "Cancelled",
};

export const permitKinds = {
  all_india_tourist: "All-India tourist",
  contract_carriage: "Contract carriage (taxi, cab, auto, bus)",
  state_tourist: "State tourist",
  temporary: "Temporary",
  special: "Special, section 88(8)",
  private_service: "Private service",
  educational: "Educational institution",
  stage_carriage: "Stage carriage",
};

export const services = { hourly: "Hourly rental", one_way: "One way", round_trip: "Round trip" };

export const fareFields = {
  perKmRate: "Rate per km (₹)",
  packageHours: "Hours in the package",
  packageKm: "Km in the package",
  packageFare: "Package fare (₹)",
  extraHourRate: "Each extra hour (₹)",
  extraKmRate: "Each extra km (₹)",
  minKm: "Minimum km",
  minKmPerDay: "Minimum km a day",
};

export const paymentMethods = { cash: "Cash", upi: "UPI", other: "Other" };

export const states = {
  AN: "Andaman and Nicobar Islands",
  AP: "Andhra Pradesh",
  AR: "Arunachal Pradesh",
  AS: "Assam",
  BR: "Bihar",
  CG: "Chhattisgarh",
  CH: "Chandigarh",
  DD: "Dadra and Nagar Haveli and Daman and Diu",
  DL: "Delhi",
  GA: "Goa",
  GJ: "Gujarat",
  HP: "Himachal Pradesh",
  HR: "Haryana",
  JH: "Jharkhand",
  JK: "Jammu and Kashmir",
  KA: "Karnataka",
  KL: "Kerala",
  LA: "Ladakh",
  LD: "Lakshadweep",
  MH: "Maharashtra",
  ML: "Meghalaya",
  MN: "Manipur",
  MP: "Madhya Pradesh",
  MZ: "Mizoram",
  NL: "Nagaland",
  OD: "Odisha",
  PB: "Punjab",
  PY: "Puducherry",
  RJ: "Rajasthan",
  SK: "Sikkim",
  TG: "Telangana",
  TN: "Tamil Nadu",
  TR: "Tripura",
  UK: "Uttarakhand",
  UP: "Uttar Pradesh",
  WB: "West Bengal",
};
