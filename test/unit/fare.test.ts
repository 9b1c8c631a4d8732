import * as fc from "fast-check";
import { computeBill } from "@/domain/fare";
import cases from "../cases/fares.json";
import { anyRates, assertProperty, generateRupees } from "./support/properties";

const anyUsage = fc.record({
  km: fc.nat(3000),
  quotedKm: fc.nat(3000),
  minutes: fc.nat(3000),
  days: fc.integer({ min: 1, max: 7 }),
  tolls: generateRupees(5000),
  interstateTax: generateRupees(5000),
});

test.each(cases)("$why", ({ rates, trip, total }) => {
  expect(computeBill(rates, trip).total).toBe(total);
});

test("the lines add up to a total in whole rupees", () => {
  assertProperty(anyRates, anyUsage, (rates, usage) => {
    const { lines, total } = computeBill(rates, usage);
    const paise = lines.reduce((sum, { amount }) => sum + Math.round(amount * 100), 0);
    return Number.isInteger(total) && paise === total * 100;
  });
});

test("rounding is half up and at most 50 paise", () => {
  assertProperty(anyRates, anyUsage, (rates, usage) => {
    const rounding = computeBill(rates, usage).lines.find(({ kind }) => kind === "rounding");
    return !rounding || (rounding.amount > -0.5 && rounding.amount <= 0.5);
  });
});

test("a longer trip never costs less", () => {
  assertProperty(anyRates, anyUsage, fc.nat(500), (rates, usage, increase) => {
    const longerUsage = { ...usage, km: usage.km + increase, minutes: usage.minutes + increase };
    return computeBill(rates, longerUsage).total >= computeBill(rates, usage).total;
  });
});

test("with one rate for all kilometres, the quote does not change the total", () => {
  assertProperty(anyRates, anyUsage, (rates, usage) => {
    const flatRates = { ...rates, extraKmRate: rates.perKmRate };
    return (
      computeBill(flatRates, usage).total ===
      computeBill(flatRates, { ...usage, quotedKm: 0 }).total
    );
  });
});
