import { createFareFormValues, listRangeViolations } from "@/domain/offers";

const RATES = { type: "one_way", perKmRate: 12, extraKmRate: 12, minKm: 130 };
const RANGES = [
  { type: "one_way", field: "perKmRate", min: 10, max: 16 },
  { type: "one_way", field: "extraKmRate", min: 10, max: 16 },
  { type: "one_way", field: "minKm", min: 100, max: 200 },
];

test.each([10, 16])("a rate of %d is within the range of 10 to 16", (perKmRate) => {
  expect(listRangeViolations({ ...RATES, perKmRate }, RANGES)).toEqual([]);
});

test.each([9.99, 16.01])("a rate of %d is reported with its range", (perKmRate) => {
  expect(listRangeViolations({ ...RATES, perKmRate }, RANGES)).toEqual([
    { field: "perKmRate", range: RANGES[0] },
  ]);
});

test("a field without a range is reported", () => {
  expect(listRangeViolations(RATES, RANGES.slice(0, 2))).toEqual([{ field: "minKm", range: null }]);
});

test("the form leaves an extra rate blank while it equals the per-km rate", () => {
  expect(createFareFormValues("one_way", RATES).extraKmRate).toBe("");
  expect(createFareFormValues("one_way", { ...RATES, extraKmRate: 15 }).extraKmRate).toBe("15");
});
