import { formatDayInput, parseDay } from "@/domain/calendar";
import { insertDateSlash } from "@/domain/date-typing";
import { assertProperty, generateDay } from "./support/properties";

function typeKeys(keys) {
  return [...keys].reduce((text, key) => insertDateSlash(text, text + key), "");
}

test.each(["", "/", ".", "-"])(
  "a date typed key by key with the separator %j parses",
  (separator) => {
    assertProperty(generateDay(0, 5000), (day) => {
      expect(parseDay(typeKeys(formatDayInput(day).replaceAll("/", separator)))).toEqual({
        ok: true,
        value: day,
      });
    });
  },
);

test("a day and month that cannot have a second digit are closed at once", () => {
  expect(typeKeys("792028")).toBe("7/9/2028");
});

test("deleting and pasting are left alone", () => {
  expect([insertDateSlash("07/", "07"), insertDateSlash("", "2028-01-07")]).toEqual([
    "07",
    "2028-01-07",
  ]);
});
