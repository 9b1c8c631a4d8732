const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// From Devanagari to Malayalam, each 128-character Unicode block has its digits at 0x66-0x6f.
const INDIC_DIGITS =
  /[\u0966-\u096f\u09e6-\u09ef\u0a66-\u0a6f\u0ae6-\u0aef\u0b66-\u0b6f\u0be6-\u0bef\u0c66-\u0c6f\u0ce6-\u0cef\u0d66-\u0d6f]/g;
// Urdu and Kashmiri keyboards type these. Both ranges start at a multiple of 16.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Normalises a typed or pasted code, number or date to ASCII digits, hyphens and single spaces. */
export function normalizeInput(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(DASHES, "-")
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 0x80) - 0x66))
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, " ")
    .trim();
}

/** Normalises free text. Zero-width joiners stay, because Indic scripts need them. */
export function normalizeFreeText(text: string): string {
  return normalizeInput(text) === "" ? "" : text.normalize("NFC").replace(/\r\n?/g, "\n").trim();
}

export function normalizeName(text: string): string {
  return normalizeFreeText(text).replace(/\s+/g, " ");
}
