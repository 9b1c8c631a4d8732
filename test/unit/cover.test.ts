import * as fc from "fast-check";
import { addDays } from "@/domain/calendar";
import { coveredThrough, UNLIMITED_DAY } from "@/domain/cover";
import cases from "../cases/cover.json";
import { assertProperty, generateDay, TODAY } from "./support/properties";

const anyVersions = fc.array(
  fc.record({
    status: fc.constantFrom("approved", "approved", "under_review", "rejected", "revoked"),
    validFrom: fc.option(generateDay(-5, 15)),
    expiryDate: generateDay(-5, 20),
  }),
);

function findCoverageEndDayByDay(versions) {
  const isCovered = (day) =>
    versions.some(
      ({ status, validFrom, expiryDate }) =>
        status === "approved" && (validFrom ?? day) <= day && day <= expiryDate,
    );
  let lastDay = null;
  for (let day = TODAY; isCovered(day); day = addDays(day, 1)) lastDay = day;
  return lastDay;
}

test.each(cases)("$why", ({ versions, today, through }) => {
  expect(coveredThrough(versions, today)).toBe(through);
});

test("an approved version without an expiry date never ends", () => {
  expect(coveredThrough([{ status: "approved", expiryDate: null }], TODAY)).toBe(UNLIMITED_DAY);
});

test("the result equals that of checking each day in turn", () => {
  assertProperty(anyVersions, (versions) => {
    expect(coveredThrough(versions, TODAY)).toBe(findCoverageEndDayByDay(versions));
  });
});
