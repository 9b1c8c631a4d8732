import { randomUUID } from "node:crypto";
import { createI18n } from "@/domain/i18n";
import type { NotificationContent, NotificationTarget } from "@/types/notifications";
import type { TransactionContext } from "../core/context";
import { DELIVERY_RULES } from "./delivery-rules";
import { addToDigest } from "./digest-store";
import { enqueueSms } from "./sms-outbox";

const english = createI18n("en");

interface Recipient {
  partnerId: string;
  /** A fleet driver's id. The default is the partner. */
  recipientId?: string;
  /** Lists the notification without an alert or an SMS. */
  isSilent?: boolean;
}

function getRefId(target: NotificationTarget, partnerId: string): string {
  if (target.screen === "document") return target.ownerId;
  if (target.screen === "vehicle") return target.vehicleId;
  return target.screen === "booking" ? target.bookingId : partnerId;
}

/** Writes a notification, and its SMS or digest entry, in the transaction of its cause. */
export function sendNotification(
  context: TransactionContext,
  recipient: Recipient,
  content: NotificationContent,
): void {
  const { push, transaction, now } = context;
  const { partnerId, recipientId = partnerId, isSilent = false } = recipient;
  const { kind, alert, sms } = DELIVERY_RULES[content.code];
  const payload = {
    ...content,
    id: randomUUID(),
    partnerId,
    kind,
    refId: getRefId(content.target, partnerId),
    text: english.t(`notificationTexts.${content.code}`, content.params),
    isAlert: !alert && !isSilent,
    at: now,
  };
  push.send(recipientId, payload, transaction);
  if (alert === "digest") addToDigest(context, partnerId, payload.refId, content);
  if (sms && !isSilent) {
    enqueueSms(context, {
      id: payload.id,
      recipientId,
      partnerId,
      ...(content.target.screen === "booking" && { bookingId: content.target.bookingId }),
      template: sms,
      params: content.params,
    });
  }
}
