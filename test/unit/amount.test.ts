import { parseAmount } from "@/domain/amount";
import { formatRupees } from "@/domain/format";
import { assertProperty, generateRupees } from "./support/properties";

test.each([
  ["1,250", 1250],
  ["₹ 1250.50", 1250.5],
  ["Rs.50", 50],
  ["Rs. 1,23,456/-", 123_456],
  ["123,456", 123_456],
  ["300 rupees", 300],
  ["३०० रुपये", 300],
  ["45210 km", 45_210],
  [".5", 0.5],
])("'%s' is %d", (text, expected) => {
  expect(Number(parseAmount(text).value)).toBe(expected);
});

test.each([
  [" ", "empty"],
  ["-₹50", "amount_negative"],
  ["12,50", "amount_comma"],
  ["1.250", "amount_decimals"],
  ["1e3", "amount_format"],
  ["100+50", "amount_format"],
  ["₹", "amount_format"],
])("'%s' is refused as %s", (text, reason) => {
  expect(parseAmount(text)).toEqual({ ok: false, reason });
});

test("a displayed amount parses back", () => {
  assertProperty(
    generateRupees(10_000_000),
    (rupees) => Number(parseAmount(formatRupees(rupees)).value) === rupees,
  );
});
