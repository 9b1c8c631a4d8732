import * as fc from "fast-check";
import {
  parseAadhaar,
  parseGstin,
  parseLicence,
  parsePan,
  parsePhone,
  parseUpi,
} from "@/domain/identity";
import cases from "../cases/identity.json";
import { assertProperty, generateText } from "./support/properties";

const PARSERS = {
  phone: parsePhone,
  aadhaar: parseAadhaar,
  pan: parsePan,
  gstin: parseGstin,
  licence: parseLicence,
  upi: parseUpi,
};
const DIGITS = "0123456789";
const BASE_36_DIGITS = `${DIGITS}ABCDEFGHIJKLMNOPQRSTUVWXYZ`;

test.each([
  ...cases,
  {
    kind: "phone",
    input: "\u202a+91 90000-48210\u202c",
    value: "9000048210",
    why: "pasted from the contacts app",
  },
  { kind: "phone", input: "९०००० ४८२१०", value: "9000048210", why: "Devanagari digits" },
  { kind: "phone", input: "+9100064174", why: "a country code and eight digits" },
  { kind: "aadhaar", input: "9999-2468-1353", value: "1353", why: "hyphens" },
  { kind: "upi", input: "sample@example.com", why: "an email address" },
  {
    kind: "upi",
    input: "12345@ZZZZ0000001.ifsc.npci",
    value: "12345@zzzz0000001.ifsc.npci",
    why: "an account number and IFSC",
  },
])("$kind: $why", ({ kind, input, value }) => {
  expect(PARSERS[kind](input)).toEqual(
    value ? { ok: true, value } : { ok: false, reason: expect.any(String) },
  );
});

test("a dialling prefix does not change a phone number", () => {
  const phones = fc.integer({ min: 6_000_000_000, max: 9_999_999_999 }).map(String);
  const prefixes = fc.constantFrom("", "0", "91", "+91", "+91 0", "0091 ", "(+91) ");
  assertProperty(phones, prefixes, (phone, prefix) => parsePhone(prefix + phone).value === phone);
});

test("exactly one check digit completes an Aadhaar number", () => {
  assertProperty(generateText(DIGITS, 10), (digits) => {
    expect([...DIGITS].filter((digit) => parseAadhaar(`9${digits}${digit}`).ok)).toHaveLength(1);
  });
});

test("a GSTIN with any one character changed is refused", () => {
  const gstin = "29ZZZPQ4821K1ZO";
  assertProperty(fc.nat(14), generateText(BASE_36_DIGITS, 1), (index, character) => {
    const changed = gstin.slice(0, index) + character + gstin.slice(index + 1);
    expect(parseGstin(changed).ok).toBe(changed === gstin);
  });
});
