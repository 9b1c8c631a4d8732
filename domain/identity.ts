import type { Parsed } from "../types/common";
import { isLuhnMod36Valid, isVerhoeffValid } from "./checksums";
import { normalizeInput } from "./text";

const PHONE = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;
const PAN = /^[A-Z]{3}[ABCFGHJKLPT][A-Z]\d{4}[A-Z]$/;
const GSTIN = /^(0[1-9]|[12]\d|3[0-8]|97)[A-Z\d]{10}[1-9A-Z]Z[A-Z\d]$/;
/** Only the `<account>@<IFSC>.ifsc.npci` form has dots in its handle, so an email address fails. */
const UPI = /^[a-z\d._-]{1,100}@[a-z][a-z\d]{1,49}(\.ifsc\.npci)?$/;
const MAX_LICENCE_LENGTH = 40;

function toCompactCode(text: string): string {
  return normalizeInput(text)
    .toUpperCase()
    .replace(/[ .()-]/g, "");
}

/** Parses an Indian mobile number into its 10 digits. */
export function parsePhone(text: string): Parsed<"empty" | "phone_format"> {
  const code = toCompactCode(text);
  if (code === "") return { ok: false, reason: "empty" };
  const digits = PHONE.exec(code)?.[1];
  return digits ? { ok: true, value: digits } : { ok: false, reason: "phone_format" };
}

/** Checks a full Aadhaar number and returns only its last 4 digits. */
export function parseAadhaar(
  text: string,
): Parsed<"empty" | "aadhaar_masked" | "aadhaar_virtual_id" | "aadhaar_format" | "checksum"> {
  const code = toCompactCode(text);
  if (code === "") return { ok: false, reason: "empty" };
  if (/^[X*]{8}\d{4}$/.test(code)) return { ok: false, reason: "aadhaar_masked" };
  if (/^\d{16}$/.test(code)) return { ok: false, reason: "aadhaar_virtual_id" };
  if (!/^[2-9]\d{11}$/.test(code)) return { ok: false, reason: "aadhaar_format" };
  if (!isVerhoeffValid(code)) return { ok: false, reason: "checksum" };
  return { ok: true, value: code.slice(-4) };
}

export function parsePan(text: string): Parsed<"empty" | "pan_format"> {
  const code = toCompactCode(text);
  if (code === "") return { ok: false, reason: "empty" };
  return PAN.test(code) ? { ok: true, value: code } : { ok: false, reason: "pan_format" };
}

export function parseGstin(text: string): Parsed<"empty" | "gstin_format" | "checksum"> {
  const code = toCompactCode(text);
  if (code === "") return { ok: false, reason: "empty" };
  if (!GSTIN.test(code) || !PAN.test(code.slice(2, 12)))
    return { ok: false, reason: "gstin_format" };
  return isLuhnMod36Valid(code) ? { ok: true, value: code } : { ok: false, reason: "checksum" };
}

/** Keeps the letters and digits. Older licences follow no common pattern. */
export function parseLicence(text: string): Parsed<"empty" | "licence_format"> {
  const normalized = normalizeInput(text).toUpperCase();
  if (normalized === "") return { ok: false, reason: "empty" };
  const code = normalized.replace(/[^A-Z\d]/g, "");
  if (code === "" || code.length > MAX_LICENCE_LENGTH)
    return { ok: false, reason: "licence_format" };
  return { ok: true, value: code };
}

export function parseUpi(text: string): Parsed<"empty" | "upi_space" | "upi_format"> {
  const upiId = normalizeInput(text).toLowerCase();
  if (upiId === "") return { ok: false, reason: "empty" };
  // Removing an inner space could name another payee.
  if (upiId.includes(" ")) return { ok: false, reason: "upi_space" };
  return UPI.test(upiId) ? { ok: true, value: upiId } : { ok: false, reason: "upi_format" };
}

export function formatPhone(phone: string): string {
  return `+91 ${phone.slice(0, 5)} ${phone.slice(5)}`;
}
