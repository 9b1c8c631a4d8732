export const document = {
  meter: "{{approved}} of {{total}} papers approved",
  validUntil: "Valid until {{date, day}}, {{relative}}",
  expiredOn: "Expired on {{date, day}}",
  startsOn: "Approved. It starts on {{date, day}}.",
  noExpiry: "It does not expire.",
  approved: "Checked by our team.",
  followsFitness: "As per fitness: valid as long as the fitness certificate.",
  copyInReview: "A new copy is under review.",
  renewalInReview: "The renewal is under review.",
  renewalDeadline:
    "The renewal is under review. Bookings stop on {{date, day}} unless it is approved.",
  licenceRenewalDeadline:
    "The renewal is under review. This driver's trips stop on {{date, day}} unless it is approved.",
  renewalRejected: "The renewal was rejected.",
  renewalRejectedInForce: "The renewal was rejected. The approved paper is still in force.",
  gap: "No cover from {{from, day}} to {{to, day}}. Bookings stop on those days.",
  atRisk_one: "{{count}} booking worth {{amount, rupees}} is at risk.",
  atRisk_other: "{{count}} bookings worth {{amount, rupees}} are at risk.",
  retakePage: "Only page {{number}} needs a retake.",
  unsentDraft: "You began a new copy and have not sent it.",
  history: "History",
  noVersions: "Nothing has been sent yet.",
  sentAt: "Sent on {{time, day}}, {{time, time}}",
  decidedAt: {
    approved: "Approved on {{time, day}}, {{time, time}}",
    rejected: "Rejected on {{time, day}}, {{time, time}}",
    revoked: "Approval withdrawn on {{time, day}}, {{time, time}}",
  },
  reason: "Reason: {{rejectCode, rejectCode}}. {{reason}}",
  corrected: "Our team corrected “{{field}}” from {{from}} to {{to}}.",
  setByStaff: "Our team set “{{field}}” to {{to}}.",
  pagesErased: "The pictures were erased to protect your Aadhaar.",
  statusTexts: {
    missing: "Send it to get verified.",
    uploaded: "Review starts once all four papers are sent.",
    under_review: "Our team is checking it.",
    rejected: "It was not accepted and must be sent again.",
    revoked: "Its approval was withdrawn, and it must be sent again.",
  },
  actions: {
    submit: "Add {{kind, documentKind}}",
    resubmit: "Send {{kind, documentKind}} again",
    renew: "Renew {{kind, documentKind}}",
    replace: "Send a new copy",
  },
  fields: {
    number: "Number",
    validFrom: "Valid from",
    expiryDate: "Valid until",
    authorisationExpiryDate: "Authorisation until",
  },
};

export const documentForm = {
  send: "Send for review",
  expiryDate: "Valid until",
  validFrom: "Valid from (only if it starts later)",
  authorisationExpiryDate: "Yearly authorisation until (if it has one)",
  permitKind: "Kind of permit",
  aadhaarHint: "It is checked on this phone. Only the last 4 digits are sent.",
  replacesWaiting: "Sending this replaces the copy that is waiting for review.",
  unusualExpiry:
    "That is further away than usual for this paper. Check the year; if it is right, carry on.",
  hireRestricted:
    "This kind of permit may not allow hire with a driver. You can still send it, and our team will decide.",
  guides: {
    rc: "Photograph the front and back of the RC. Its date is beside “Regn. Validity”.",
    insurance:
      "Send the policy PDF, or photograph its certificate page (Form 51). The last day is under “Period of insurance”.",
    fitness:
      "Photograph the fitness certificate (Form 38). Use its expiry date, not the inspection date near it.",
    permit:
      "Photograph every page of the permit, and its authorisation if it has one. Use the “To” date of its validity.",
    aadhaar:
      "Send a picture of your masked Aadhaar, which hides the first 8 digits. The e-Aadhaar PDF is locked, so send a screenshot of it.",
    licence:
      "Photograph the front and back of the licence. Use the transport (TR) date if it is printed, or else the other date.",
    gst: "Send the GST registration certificate, as a PDF or a photo of its first page.",
    pan: "Photograph the front of the PAN card.",
  },
  numbers: {
    insurance: "Policy number",
    fitness: "Certificate number (optional)",
    permit: "Permit number",
    aadhaar: "Aadhaar number",
    licence: "Licence number",
    gst: "GSTIN",
    pan: "PAN number",
  },
  bases: {
    as_per_fitness: "As per fitness",
    permit_exempt: "Permit exempt (electric)",
    new_vehicle: "New vehicle, no fitness paper yet",
  },
  basisHints: {
    as_per_fitness: "Turn on if the RC prints these words and no date.",
    permit_exempt: "We check this against your RC and set the end date.",
    new_vehicle: "We check this against your RC and set the end date.",
  },
};
