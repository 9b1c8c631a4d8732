import type { en } from "@/constants/translations/en";
import type { EpochMs, MessageParams } from "./common";
import type { DocumentKind } from "./documents";

export type NotificationCode = keyof typeof en.notificationTexts;

/** The screen that a notification opens. */
export type NotificationTarget =
  | { screen: "document"; ownerId: string; kind: DocumentKind }
  | { screen: "vehicle"; vehicleId: string }
  | { screen: "booking"; bookingId: string }
  | { screen: "home" | "vehicles" | "driverDocuments" | "drivers" | "support" | "sync" };

/** What a rule decides to tell a user. */
export interface NotificationContent {
  code: NotificationCode;
  params: MessageParams;
  target: NotificationTarget;
}

export interface NotificationPayload extends NotificationContent {
  id: string;
  partnerId: string;
  kind: "request" | "payment" | "trip" | "document" | "account";
  refId: string;
  /** The English rendering of `code` and `params`. */
  text: string;
  /** False for a notification that is listed but shares another one's alert. */
  isAlert: boolean;
  at: EpochMs;
}

/** `notifications/{id}` */
export interface NotificationRecord extends NotificationPayload {
  recipientId: string;
  read: boolean;
}
