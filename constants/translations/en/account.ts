export const signIn = {
  headline: "Keep your vehicle on the road",
  intro: "List your yellow-board vehicle, keep its papers valid, and run your bookings.",
  phone: "Mobile number",
  phoneHint: "We will send a 6-digit code by SMS.",
  sendCode: "Send code",
  haveCode: "I already have a code",
  codeTitle: "Enter the code",
  codeSent: "We sent a code to {{phone}}. It works for 10 minutes.",
  code: "6-digit code",
  verify: "Sign in",
  resend: "Send the code again",
  resendIn: "Send again in {{seconds}} s",
  changePhone: "Change number",
};

export const profile = {
  setupTitle: "Profile setup",
  title: "Profile",
  type: "How do you work?",
  types: {
    solo: "I drive my own vehicle",
    fleet: "I own a fleet with drivers",
    driver: "I drive for a fleet",
  },
  name: "Full name",
  nameHint: "As on your driving licence.",
  businessName: "Business name",
  city: "City",
  state: "State",
  staffTitle: "This is a staff number",
  staffText: "Staff work in the back office. Sign in with another number to use this app.",
};

export const invitation = {
  title: "{{fleetName}} added you as a driver",
  text: "Join only if you drive for them. You will then see the trips they give you.",
  accept: "Join this fleet",
  decline: "I don't drive for them",
  waiting:
    "Ask your fleet owner to add {{phone}} under Drivers. Their invitation will show here by itself.",
};

export const verification = {
  title: "Driver documents",
  open: "Open your own papers",
  useOther: "Send {{kind, documentKind}} instead",
  toVehicles: "Continue to vehicles",
  titles: {
    pending: "Get verified",
    in_review: "We are checking your papers",
    rejected: "A paper needs to be sent again",
    verified: "You are verified",
  },
  texts: {
    pending: "Send your Aadhaar, your driving licence, and PAN or GST.",
    in_review: "We will tell you when it is done. You can add vehicles meanwhile.",
    rejected: "Open it to see why. Your vehicles get no bookings until it is approved.",
    verified: "Keep your driving licence valid to drive trips yourself.",
  },
};

export const settings = {
  title: "Settings",
  signedInAs: "Signed in as {{phone}}",
  language: "Language",
  payout: "Payout details",
  payoutText: "Customers pay you directly. Your UPI ID is shown on each bill.",
  upiId: "UPI ID",
  noUpi: "Add your UPI ID",
  becomeFleet: "Become a fleet",
  becomeFleetText: "A fleet can add drivers and assign one to each booking. This cannot be undone.",
  leaveFleet: "Leave the fleet",
  leaveFleetText: "Your future trips go back to the owner, and you no longer see any of them.",
  signOut: "Sign out",
  signOutText: "This phone will stop reminding you about expiring papers until you sign in again.",
  signOutUnsent:
    "Some work is not sent yet. It stays on this phone and goes when you sign in again.",
};

export const deletion = {
  title: "Delete account",
  text: "This erases your profile, vehicles, papers and photos, and frees your plates and your number. Completed bookings are kept without your details.",
  blocked: "Finish or cancel these bookings first.",
  confirmText: "This cannot be undone.",
};

export const drivers = {
  title: "Drivers",
  add: "Add driver",
  save: "Save driver",
  name: "Driver's name",
  phoneHint: "The driver signs in with this number and confirms your fleet.",
  owner: "{{name}} (you)",
  unconfirmed: "Has not joined in the app yet.",
  remove: "Remove driver",
  removeText: "{{name}} loses access at once, and their future trips will need another driver.",
};

export const support = {
  title: "Support",
  intro: "We are here at all hours for onboarding, papers and bookings.",
  call: "Call support",
  helpPages: "Help pages",
  tickets: "Your tickets",
  noTickets: "You have no tickets. Write to us and the answer will show here.",
  newTicket: "New ticket",
  topic: "Topic",
  text: "What happened?",
  photo: "Photo (optional)",
  send: "Send ticket",
  disputeGuide: "Tell us why {{plate, plate}} is yours, and add a photo of its RC or sale letter.",
  topics: {
    onboarding: "Getting started",
    documents: "Papers",
    booking: "Booking",
    other: "Other",
  },
  statuses: { open: "Open", answered: "Answered", closed: "Closed" },
};
