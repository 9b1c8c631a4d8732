import { initializeApp } from "firebase-admin/app";
import { defineSecret } from "firebase-functions/params";
import { createFunctions } from "@/functions/create-functions";
import { createFirebasePorts } from "./firebase-ports";
import { createSmsGateway } from "./sms-gateway";
import { parseSmsSettings } from "./sms-settings";

const MIN_OTP_SECRET_LENGTH = 32;

const otpSecret = defineSecret("OTP_SECRET");
const smsGateway = defineSecret("SMS_GATEWAY");

function getOtpSecret(): string {
  const secret = otpSecret.value();
  if (secret.length < MIN_OTP_SECRET_LENGTH)
    throw new Error(`OTP_SECRET must have at least ${MIN_OTP_SECRET_LENGTH} characters`);
  return secret;
}

module.exports = createFunctions(
  {
    ...createFirebasePorts(initializeApp()),
    sms: createSmsGateway(() => parseSmsSettings(smsGateway.value())),
    getOtpSecret,
  },
  { secrets: [otpSecret, smsGateway], memory: "512MiB" },
);
