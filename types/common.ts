/** A calendar day in India, as `YYYY-MM-DD`. String order is chronological order. */
export type Day = string;

/** Milliseconds since the Unix epoch. */
export type EpochMs = number;

export type Parsed<Reason extends string = string> =
  { ok: true; value: string } | { ok: false; reason: Reason };

export const LANGUAGES = ["en", "hi"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Values interpolated into a translated message. */
export type MessageParams = Record<string, string | number>;

export type Unsubscribe = () => void;

/** The input or output of a function that has no fields. */
export type NoFields = Record<never, never>;

export interface Coordinates {
  lat: number;
  lng: number;
}
