import { createDateFormatter, formatRupees } from "@/domain/format";
import { createI18n } from "@/domain/i18n";

const AFTER_MIDNIGHT_IN_INDIA = Date.parse("2027-01-07T18:45:00Z");

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, "₹0"],
  [6800, "₹6,800"],
  [123_456, "₹1,23,456"],
  [12_345_678, "₹1,23,45,678"],
  [1250.5, "₹1,250.50"],
  [-0.25, "−₹0.25"],
])("%d rupees is %s", (rupees, expected) => {
  expect(formatRupees(rupees)).toBe(expected);
});

test("a time is shown as in India", () => {
  expect(createDateFormatter("dateTime", "en")(AFTER_MIDNIGHT_IN_INDIA)).toMatch(
    /^8 Jan, 12:15\sam$/,
  );
});

test("formatting needs no entry in the device's time zone database", () => {
  const constructor = jest.spyOn(Intl, "DateTimeFormat");
  createDateFormatter("dateTime", "en");
  expect(constructor).toHaveBeenCalledWith("en-IN", expect.objectContaining({ timeZone: "UTC" }));
});

test.each([
  ["en", "7 Jan 2028"],
  ["hi", "7 जनवरी 2028"],
])("a message in %s writes a day as %s", (language, expected) => {
  expect(createI18n(language).t("time.day", { date: "2028-01-07" })).toBe(expected);
});
