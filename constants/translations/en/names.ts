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
