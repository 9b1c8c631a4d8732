export const notificationTexts = {
  early_warning: "{{kind, documentKind}} of {{owner}} expires on {{date, day}}. Renew it early.",
  final_warning:
    "{{kind, documentKind}} of {{owner}} expires on {{date, day}}. Renew it now to stay on the road.",
  early_digest: "Papers newly due for renewal within 30 days: {{warningCount}}.",
  final_digest:
    "Papers newly due for renewal: {{warningCount}}. Within 7 days: {{finalWarningCount}}.",
  document_expired: "{{kind, documentKind}} of {{owner}} expired on {{date, day}}.",
  licence_expired:
    "The driving licence of {{owner}} expired on {{date, day}}. No trips until it is renewed.",
  document_approved: "{{kind, documentKind}} of {{owner}} is approved.",
  document_corrected:
    "{{kind, documentKind}} of {{owner}} is approved, with a correction. Please check it.",
  document_rejected:
    "{{kind, documentKind}} of {{owner}} was rejected. {{rejectCode, rejectCode}}.",
  document_revoked:
    "The approval for {{kind, documentKind}} of {{owner}} was withdrawn. {{rejectCode, rejectCode}}.",
  vehicle_verified: "{{owner}} is verified and can take bookings.",
  vehicle_suspended: "{{owner}} is suspended and gets no new bookings. See what to do.",
  partner_verified: "You are verified.",
  partner_unverified:
    "You are no longer verified, so your vehicles get no new bookings. Send your paper again.",
  plate_lost: "{{plate, plate}} is no longer listed under you. Call support if it is yours.",
  plate_reserved: "{{plate, plate}} is now kept for you. Save the vehicle within 14 days.",
  fares_removed:
    "{{plate, plate}} changed category, and its old fares are outside the new market ranges. Set them again.",
  request_received:
    "New request for {{plate, plate}} on {{startAt, dateTime}}: {{amount, rupees}}.",
  request_expired: "The request for {{plate, plate}} on {{startAt, dateTime}} expired unanswered.",
  booking_cancelled: "The booking for {{plate, plate}} on {{startAt, dateTime}} was cancelled.",
  trip_assigned: "You have a trip in {{plate, plate}} on {{startAt, dateTime}}.",
  trip_unassigned:
    "Your trip in {{plate, plate}} on {{startAt, dateTime}} was given to another driver.",
  trip_started: "The trip in {{plate, plate}} has started.",
  trip_completed: "The trip in {{plate, plate}} has ended. The bill is {{amount, rupees}}.",
  trip_flagged: "A trip in {{plate, plate}} was recorded with a problem. Please check it.",
  payment_received: "{{amount, rupees}} was received for the trip in {{plate, plate}}.",
  driver_joined: "{{name}} joined your fleet.",
  driver_left: "{{name}} is no longer in your fleet. Their trips need another driver.",
  ticket_answered: "Support has answered your ticket.",
};
