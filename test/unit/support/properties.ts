import * as fc from "fast-check";
import { LEGACY_STATE_CODES, STATE_CODES } from "@/constants/states";
import { addDays } from "@/domain/calendar";

const SEED = 20_270_107;
export const TODAY = "2027-03-10";

/** Takes arbitraries and a predicate. The seed is fixed, so every run tries the same cases. */
export function assertProperty(...args) {
  fc.assert(fc.property(...args), { seed: SEED, numRuns: 200 });
}

export function generateText(characters, minLength, maxLength = minLength) {
  return fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength });
}

/** `min` and `max` are offsets from `TODAY`. */
export function generateDay(min, max) {
  return fc.integer({ min, max }).map((offset) => addDays(TODAY, offset));
}

export function generateRupees(maxRupees) {
  return fc.integer({ min: 0, max: maxRupees * 100 }).map((paise) => paise / 100);
}

export const plateParts = fc.record({
  state: fc.constantFrom(...STATE_CODES, ...LEGACY_STATE_CODES),
  district: fc.integer({ min: 1, max: 99 }).map(String),
  series: generateText("ABCDEFGHJKLMNPQRSTUVWXYZ", 0, 3),
  number: fc.integer({ min: 1, max: 9999 }).map(String),
});

const kmRates = { perKmRate: generateRupees(150), extraKmRate: generateRupees(150) };
export const anyRates = fc.oneof(
  fc.record({ type: fc.constant("one_way"), ...kmRates, minKm: fc.nat(300) }),
  fc.record({ type: fc.constant("round_trip"), ...kmRates, minKmPerDay: fc.nat(400) }),
  fc.record({
    type: fc.constant("hourly"),
    ...kmRates,
    packageHours: fc.integer({ min: 1, max: 12 }),
    packageKm: fc.nat(120),
    packageFare: generateRupees(17_000),
    extraHourRate: generateRupees(2000),
  }),
);
