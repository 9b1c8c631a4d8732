import * as fc from "fast-check";
import { formatPlate, listSearchTokens, parsePlate, parsePlateSearch } from "@/domain/plate";
import cases from "../cases/plates.json";
import { assertProperty, generateText, plateParts } from "./support/properties";

function toKey({ state, district, series, number }) {
  return state + district.padStart(2, "0") + series + number.padStart(4, "0");
}

function isFoundBy(key, searchText) {
  return parsePlateSearch(searchText).some((token) => listSearchTokens(key).includes(token));
}

describe("parsePlate", () => {
  test.each([
    ...cases,
    { input: "KA/01/AB/1234", key: "KA01AB1234", why: "slashes" },
    { input: "KA 01\nAB 1234", key: "KA01AB1234", why: "two lines, as on a square plate" },
    { input: "TN ௦௯ BX ௭௩௫௦", key: "TN09BX7350", why: "Tamil digits" },
    { input: "JK ۰۲ CN ۷۷۴۱", key: "JK02CN7741", why: "Urdu digits" },
    { input: "KA 00 AB 1234", reason: "format", why: "district 0" },
    { input: "KA 01 AB 0000", reason: "format", why: "number 0" },
  ])("$why", ({ input, key, reason }) => {
    expect(parsePlate(input)).toEqual(key ? { ok: true, value: key } : { ok: false, reason });
  });

  test("letter case and separators do not change the key", () => {
    assertProperty(plateParts, generateText(" -.\u00a0\u2013", 1, 3), (parts, separator) => {
      const text = Object.values(parts).join(separator).toLowerCase();
      expect(parsePlate(text).value).toBe(toKey(parts));
    });
  });

  test("a key and its display form both parse to that key", () => {
    assertProperty(plateParts.map(toKey), (key) => {
      expect([parsePlate(key).value, parsePlate(formatPlate(key)).value]).toEqual([key, key]);
    });
  });
});

describe("search tokens", () => {
  test("every prefix of the displayed plate finds it", () => {
    assertProperty(plateParts.map(toKey), fc.integer({ min: 1, max: 14 }), (key, length) =>
      isFoundBy(key, formatPlate(key).slice(0, length)),
    );
  });

  test("the last digits find a plate", () => {
    assertProperty(plateParts.map(toKey), fc.integer({ min: 1, max: 4 }), (key, length) =>
      isFoundBy(key, key.slice(-length)),
    );
  });

  test("a plate typed without padding finds it", () => {
    assertProperty(plateParts, (parts) => isFoundBy(toKey(parts), Object.values(parts).join(" ")));
  });

  test.each(["1235", "MH", "KA 02", " "])("'%s' does not find KA01AB1234", (searchText) => {
    expect(isFoundBy("KA01AB1234", searchText)).toBe(false);
  });
});

test("a Delhi plate is shown without the district's zero", () => {
  expect(formatPlate("DL01RTB1234")).toBe("DL 1RTB 1234");
});
