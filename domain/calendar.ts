import { DAY_MS, HOUR_MS, INDIA_UTC_OFFSET_MS } from "../constants/time";
import type { Day, EpochMs, Parsed } from "../types/common";
import { normalizeInput } from "./text";

const MONTH_NAMES = [
  ["january", "जनवरी"],
  ["february", "फरवरी", "फ\u093cरवरी"],
  ["march", "मार्च"],
  ["april", "अप्रैल"],
  ["may", "मई"],
  ["june", "जून"],
  ["july", "जुलाई"],
  ["august", "अगस्त"],
  ["september", "सितंबर", "सितम्बर"],
  ["october", "अक्टूबर", "अक्तूबर"],
  ["november", "नवंबर", "नवम्बर"],
  ["december", "दिसंबर", "दिसम्बर"],
];
const MIN_ABBREVIATION_LENGTH = 3;

/** Returns 1-12, or 0 if `word` is not a month name or its abbreviation. */
function findMonthNumber(word: string): number {
  const isMatch = (name: string): boolean =>
    name === word || (word.length >= MIN_ABBREVIATION_LENGTH && name.startsWith(word));
  return MONTH_NAMES.findIndex((names) => names.some(isMatch)) + 1;
}

/** Splits a date into its parts, ordered day, month, year. */
function splitDate(text: string): string[] {
  if (/^(\d{6}|\d{8})$/.test(text)) return [text.slice(0, 2), text.slice(2, 4), text.slice(4)];
  // Android drops the slash that the field inserts if the next key arrives first.
  const withoutSecondSlash = /^(\d\d?)\/(\d\d)(\d{4})$/.exec(text);
  if (withoutSecondSlash) return withoutSecondSlash.slice(1);

  const parts = text.replace(/(\d)(st|nd|rd|th)\b/, "$1").match(/\d+|[^\d ,./'’-]+/g) ?? [];
  const [first = "", second = "", ...rest] = parts;
  if (/^\d{4}$/.test(first)) return [...parts].reverse();
  if (findMonthNumber(first) > 0) return [second, first, ...rest];
  return parts;
}

function toUtcDay(time: EpochMs): Day {
  return new Date(time).toISOString().slice(0, 10);
}

/** Parses a date typed day first. A two-digit year is 20YY. */
export function parseDay(text: string): Parsed<"empty" | "date_format" | "date_not_in_calendar"> {
  const normalized = normalizeInput(text).toLowerCase();
  if (normalized === "") return { ok: false, reason: "empty" };

  const [day = "", monthPart = "", yearPart = "", ...extraParts] = splitDate(normalized);
  const month = String(findMonthNumber(monthPart) || monthPart);
  const year = yearPart.length === 2 ? `20${yearPart}` : yearPart;
  if (extraParts.length > 0 || !/^(19|20)\d\d-\d\d?-\d\d?$/.test(`${year}-${month}-${day}`)) {
    return { ok: false, reason: "date_format" };
  }

  const value = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const isInCalendar = toUtcDay(Date.UTC(Number(year), Number(month) - 1, Number(day))) === value;
  return isInCalendar ? { ok: true, value } : { ok: false, reason: "date_not_in_calendar" };
}

export function dayInIndia(now: Date | EpochMs): Day {
  return toUtcDay(Number(now) + INDIA_UTC_OFFSET_MS);
}

/** Returns the instant at which `hour` o'clock begins on `day` in India. */
export function getTimeInIndia(day: Day, hour: number): EpochMs {
  return Date.parse(day) + hour * HOUR_MS - INDIA_UTC_OFFSET_MS;
}

export function addDays(day: Day, dayCount: number): Day {
  return toUtcDay(Date.parse(day) + dayCount * DAY_MS);
}

export function countDaysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

function sortDays(days: (Day | null)[]): Day[] {
  return days.filter((day) => day !== null).sort();
}

export function findEarliestDay(days: (Day | null)[]): Day | null {
  return sortDays(days)[0] ?? null;
}

export function findLatestDay(days: (Day | null)[]): Day | null {
  return sortDays(days).at(-1) ?? null;
}

/** Formats a day as it is typed in a form: `DD/MM/YYYY`, or empty for null. */
export function formatDayInput(day: Day | null): string {
  return day ? day.split("-").reverse().join("/") : "";
}
