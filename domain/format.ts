import { INDIA_UTC_OFFSET_MS } from "@/constants/time";
import type { EpochMs } from "@/types/common";

const DATE_STYLES = {
  day: { day: "numeric", month: "short", year: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
  dayAndMonth: { day: "numeric", month: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const wholeNumberFormat = new Intl.NumberFormat("en-IN");
const paiseFormat = new Intl.NumberFormat("en-IN", { minimumFractionDigits: 2 });

/** Creates a formatter for India's time, whatever the device's zone. Creating one is slow. */
export function createDateFormatter(
  style: keyof typeof DATE_STYLES | "dateTime",
  language: string,
): (value: EpochMs | string) => string {
  if (style === "dateTime") {
    // Intl joins the two in Hindi with a postposition, which breaks the sentence around them.
    const formatters = [
      createDateFormatter("dayAndMonth", language),
      createDateFormatter("time", language),
    ];
    return (value) => formatters.map((formatPart) => formatPart(value)).join(", ");
  }
  // Abbreviated Hindi month names are hard to read and no shorter.
  const month = language === "hi" && style !== "time" ? { month: "long" as const } : {};
  const format = new Intl.DateTimeFormat(`${language}-IN`, {
    ...DATE_STYLES[style],
    ...month,
    // Hermes takes zone names from the phone, and some list India's only as Asia/Calcutta.
    timeZone: "UTC",
  });
  return (value) => format.format(new Date(value).getTime() + INDIA_UTC_OFFSET_MS);
}

/** Groups digits the Indian way: 1,23,456. */
export function formatNumber(value: number): string {
  return wholeNumberFormat.format(value);
}

export function formatRupees(rupees: number): string {
  const format = Number.isInteger(rupees) ? wholeNumberFormat : paiseFormat;
  return `${rupees < 0 ? "−" : ""}₹${format.format(Math.abs(rupees))}`;
}
