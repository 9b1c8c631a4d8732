import { LEGACY_STATE_CODES, STATE_CODES } from "../constants/states";
import type { Parsed } from "../types/common";
import { normalizeInput } from "./text";

/** Registration marks that a yellow-board passenger vehicle cannot have. */
const UNLISTABLE_MARKS = [
  ["bharat_series", /^\d{2}BH\d{4}[A-Z]{1,2}$/],
  ["temporary", /^T\d{4}[A-Z]{2}\d{4}[A-Z]{1,2}$/],
  ["trade", /^[A-Z]{2}\d{1,2}[A-J]\d{4}TC\d{4}$/],
  ["diplomatic", /^\d{1,3}(CD|CC|UN)\d{1,4}[A-Z]?$/],
  ["military", /^[↑^]?\d{2}[A-Z]\d{6}[A-Z]$/],
  ["vintage", /^[A-Z]{2}VA[A-Z]{2}\d{4}$/],
] as const;

type PlateReason =
  "empty" | "format" | "ambiguous" | "unknown_state" | (typeof UNLISTABLE_MARKS)[number][0];

const KNOWN_STATE_CODES: readonly string[] = [...STATE_CODES, ...LEGACY_STATE_CODES];
const SEPARATORS = /[ .,/_-]/g;
const PLATE_WITH_SERIES = /^([A-Z]{2})(\d+)([A-Z]{1,3})(\d+)$/;
const PLATE_WITHOUT_SERIES = /^[A-Z]{2}\d+$/;

interface PlateParts {
  state: string;
  district: string;
  series: string;
  number: string;
}

function removeSeparators(text: string): string {
  return text.replace(SEPARATORS, "");
}

function splitPlate(text: string): PlateParts | "format" | "ambiguous" {
  const compact = removeSeparators(text);
  const match = PLATE_WITH_SERIES.exec(compact);
  if (match) {
    const [, state = "", district = "", series = "", number = ""] = match;
    return { state, district, series, number };
  }
  if (!PLATE_WITHOUT_SERIES.test(compact)) return "format";

  // Without series letters, only the separators show where the district ends.
  const state = compact.slice(0, 2);
  const [firstGroup = "", ...otherGroups] = text.match(/\d+/g) ?? [];
  if (otherGroups.length > 0) {
    return { state, district: firstGroup, series: "", number: otherGroups.join("") };
  }
  if (firstGroup.length >= 3 && firstGroup.length <= 5) return "ambiguous";
  return { state, district: firstGroup.slice(0, 2), series: "", number: firstGroup.slice(2) };
}

function splitKey(key: string): PlateParts {
  return {
    state: key.slice(0, 2),
    district: key.slice(2, 4),
    series: key.slice(4, -4),
    number: key.slice(-4),
  };
}

/** Parses a registration number into its unique key: `ka 1 ab 23` becomes `KA01AB0023`. */
export function parsePlate(text: string): Parsed<PlateReason> {
  const normalized = normalizeInput(text).toUpperCase();
  if (normalized === "") return { ok: false, reason: "empty" };

  const mark = UNLISTABLE_MARKS.find(([, pattern]) => pattern.test(removeSeparators(normalized)));
  if (mark) return { ok: false, reason: mark[0] };

  const parts = splitPlate(normalized);
  if (typeof parts === "string") return { ok: false, reason: parts };

  const { state, district, series, number } = parts;
  const isDistrictValid = district.length <= 2 && Number(district) > 0;
  const isNumberValid = number.length <= 4 && Number(number) > 0;
  if (!isDistrictValid || !isNumberValid) return { ok: false, reason: "format" };
  if (!KNOWN_STATE_CODES.includes(state)) return { ok: false, reason: "unknown_state" };
  return { ok: true, value: state + district.padStart(2, "0") + series + number.padStart(4, "0") };
}

/** Formats a key from `parsePlate` for display: `KA 01 AB 0023`. */
export function formatPlate(key: string): string {
  const { state, district, series, number } = splitKey(key);
  // Delhi drops the district's zero and prints the series beside it.
  if (state === "DL") return `${state} ${Number(district)}${series} ${number}`;
  return [state, district, series, number].filter(Boolean).join(" ");
}

function listPrefixes(text: string): string[] {
  return Array.from(text, (_, index) => text.slice(0, index + 1));
}

/** Lists the stored tokens that find `key` by its start, its number or its last digits. */
export function listSearchTokens(key: string): string[] {
  const { series, number } = splitKey(key);
  const suffixes = Array.from(series + number, (_, index) => (series + number).slice(index));
  const prefixes = [key, series + number, number].flatMap(listPrefixes);
  return [...new Set([...prefixes, ...suffixes, series + Number(number)])];
}

/** Lists the tokens that a typed search can mean, since `KA 1 AB 1` may be whole or unfinished. */
export function parsePlateSearch(text: string): string[] {
  const normalized = normalizeInput(text).toUpperCase();
  const withPaddedDistrict = normalized.replace(/^([A-Z]{2})[ .-]*(\d)(?!\d)/, "$1 0$2");
  const plate = parsePlate(text);
  const tokens = [normalized, withPaddedDistrict, plate.ok ? plate.value : ""];
  return [...new Set(tokens.map(removeSeparators).filter(Boolean))];
}
