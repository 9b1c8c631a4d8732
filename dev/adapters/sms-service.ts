import type { Firestore } from "firebase-admin/firestore";
import exampleSettings from "@/release/functions/sms-gateway.example.json";
import { renderSms } from "@/release/functions/sms-settings";
import type { EpochMs } from "@/types/common";
import type { SmsService } from "@/types/sms";

export const SENT_SMS_COLLECTION = "devSentSms";

export interface SentSms {
  phone: string;
  text: string;
  at: EpochMs;
}

/** Stores each message in the emulator, where the desk shows it. */
export function createStoredSmsService(firestore: Firestore): SmsService {
  return {
    async send(phone, message) {
      const sms: SentSms = {
        phone,
        text: renderSms(exampleSettings.templates, message).text,
        at: Date.now(),
      };
      await firestore.collection(SENT_SMS_COLLECTION).add(sms);
    },
  };
}
