import type { NotificationCode, NotificationPayload } from "@/types/notifications";
import type { SmsTemplate } from "@/types/sms";

interface DeliveryRule {
  kind: NotificationPayload["kind"];
  /** `digest` shares the 09:00 alert; `none` is only listed. The default is an alert at once. */
  alert?: "digest" | "none";
  sms?: SmsTemplate;
}

export const DELIVERY_RULES: Record<NotificationCode, DeliveryRule> = {
  early_warning: { kind: "document", alert: "digest" },
  final_warning: { kind: "document", alert: "digest" },
  early_digest: { kind: "document" },
  final_digest: { kind: "document", sms: "final_warning" },
  // The suspension that an expired document causes raises the alert.
  document_expired: { kind: "document", alert: "none" },
  licence_expired: { kind: "document", sms: "licence_expired" },
  document_approved: { kind: "document" },
  document_corrected: { kind: "document" },
  document_rejected: { kind: "document", sms: "rejection" },
  document_revoked: { kind: "document", sms: "rejection" },
  vehicle_verified: { kind: "document" },
  vehicle_suspended: { kind: "document", sms: "suspension" },
  partner_verified: { kind: "document" },
  partner_unverified: { kind: "document", sms: "suspension" },
  plate_lost: { kind: "document" },
  plate_reserved: { kind: "document" },
  fares_removed: { kind: "account" },
  request_received: { kind: "request", sms: "request" },
  request_expired: { kind: "request", alert: "none" },
  booking_cancelled: { kind: "trip", sms: "cancellation" },
  trip_assigned: { kind: "trip", sms: "assignment" },
  trip_unassigned: { kind: "trip", sms: "cancellation" },
  trip_started: { kind: "trip" },
  trip_completed: { kind: "trip" },
  trip_flagged: { kind: "trip" },
  payment_received: { kind: "payment" },
  driver_joined: { kind: "account" },
  driver_left: { kind: "account" },
  ticket_answered: { kind: "account" },
};
