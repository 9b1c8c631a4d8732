import { dayInIndia, formatDayInput, getTimeInIndia, parseDay } from "@/domain/calendar";
import { createDateFormatter } from "@/domain/format";
import cases from "../cases/dates.json";
import { assertProperty, generateDay } from "./support/properties";

const anyDay = generateDay(-9000, 9000);

test.each([
  ...cases,
  { input: "21st Aug, 2027", day: "2027-08-21", why: "an ordinal and a comma" },
  { input: "Sept 7, 2027", day: "2027-09-07", why: "a month name first" },
  { input: "07JAN27", day: "2027-01-07", why: "no separators around a month name" },
  { input: "070127", day: "2027-01-07", why: "six digits" },
  { input: "07/012028", day: "2028-01-07", why: "a missing second slash" },
  { input: "07/2028", why: "a month and year alone" },
  { input: "07/01/2027/1", why: "a fourth part" },
  { input: "7 Ju 2027", why: "an abbreviation of two months" },
])("parseDay: $why", ({ input, day }) => {
  expect(parseDay(input)).toEqual(
    day ? { ok: true, value: day } : { ok: false, reason: expect.any(String) },
  );
});

test.each([
  ["a form", formatDayInput],
  ["English", createDateFormatter("day", "en")],
  ["Hindi", createDateFormatter("day", "hi")],
])("a day as written in %s parses back", (_, formatDay) => {
  assertProperty(anyDay, (day) => parseDay(formatDay(day)).value === day);
});

test("the day in India changes at 18:30 UTC", () => {
  expect(dayInIndia(new Date("2027-01-07T18:29:59.999Z"))).toBe("2027-01-07");
  expect(dayInIndia(new Date("2027-01-07T18:30:00Z"))).toBe("2027-01-08");
});

test("hour 0 is the first instant of its day", () => {
  assertProperty(anyDay, (day) => {
    const midnight = getTimeInIndia(day, 0);
    return dayInIndia(midnight) === day && dayInIndia(midnight - 1) < day;
  });
});
