import * as v from "valibot";
import { OTP_LENGTH } from "@/constants/limits";
import { STATE_CODES } from "@/constants/states";
import { PARTNER_TYPES } from "@/types/accounts";
import { LANGUAGES } from "@/types/common";
import { parseUpi } from "../identity";
import { normalizeInput } from "../text";
import { allowBlank, createParserSchema, nameSchema, REQUIRED_MESSAGE } from "./fields";

export const otpSchema = createParserSchema((text) => {
  const code = normalizeInput(text).replace(/[ -]/g, "");
  const isValid = code.length === OTP_LENGTH && /^\d+$/.test(code);
  return isValid ? { ok: true, value: code } : { ok: false, reason: "otp_format" };
});

export const stateSchema = v.picklist<readonly string[], string>(STATE_CODES, REQUIRED_MESSAGE);

export const upiSchema = allowBlank(createParserSchema(parseUpi));

export const profileSchema = v.pipe(
  v.strictObject({
    type: v.picklist(PARTNER_TYPES),
    name: nameSchema,
    businessName: allowBlank(nameSchema),
    city: nameSchema,
    state: stateSchema,
    language: v.picklist(LANGUAGES),
  }),
  v.forward(
    v.partialCheck(
      [["type"], ["businessName"]],
      ({ type, businessName }) => type === "solo" || businessName !== null,
      REQUIRED_MESSAGE,
    ),
    ["businessName"],
  ),
  v.transform((profile) =>
    profile.type === "solo" ? { ...profile, businessName: null } : profile,
  ),
);

export type Profile = v.InferOutput<typeof profileSchema>;
