import type { Parsed } from "@/types/common";
import { normalizeInput } from "./text";

const CURRENCY_PREFIX = /^(₹|rs\.?|inr|रु\.?) ?/i;
const UNIT_SUFFIX = / ?(\/[-=]|₹|rs\.?|inr|rupees?|रुपये|रुपए|रु\.?|kms?|किमी|hrs?|hours?)$/i;
/** Plain digits, or digits grouped the Indian (1,23,456) or the Western (123,456) way. */
const AMOUNT = /^(\d*|\d{1,3}([, ]\d{2,3})*[, ]\d{3})(\.\d*)?$/;

/** Parses a non-negative number typed as `1,250`, `₹ 1250.50` or `1250/-` into plain digits. */
export function parseAmount(
  text: string,
): Parsed<"empty" | "amount_negative" | "amount_comma" | "amount_format" | "amount_decimals"> {
  const normalized = normalizeInput(text);
  if (normalized === "") return { ok: false, reason: "empty" };

  const amount = normalized.replace(CURRENCY_PREFIX, "").replace(UNIT_SUFFIX, "");
  if (amount.startsWith("-")) return { ok: false, reason: "amount_negative" };
  // `12,50` can mean 12.50 or 1250.
  if (/^\d+,\d{1,2}$/.test(amount)) return { ok: false, reason: "amount_comma" };
  if (!/\d/.test(amount) || !AMOUNT.test(amount)) return { ok: false, reason: "amount_format" };
  if (/\.\d{3}/.test(amount)) return { ok: false, reason: "amount_decimals" };
  return { ok: true, value: amount.replace(/[, ]/g, "") };
}
