/** A day, or a day and month, that no further digit can belong to. */
const COMPLETE_DATE_PART = /^(\d{2}|[4-9]|\d{1,2}\/(\d{2}|[2-9]))$/;

/** Inserts the slash that a number pad lacks, when one digit is typed after a complete day or month. */
export function insertDateSlash(previousText: string, text: string): string {
  const typedText = text.slice(previousText.length);
  const needsSlash =
    text.startsWith(previousText) &&
    /^\d$/.test(typedText) &&
    COMPLETE_DATE_PART.test(previousText);
  return needsSlash ? `${previousText}/${typedText}` : text;
}
