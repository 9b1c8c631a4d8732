import { DICTIONARIES } from "@/constants/translations";

/** Maps each key path to the sorted placeholders of its text. */
function listPlaceholders(entry, path = "") {
  if (typeof entry === "string") return [[path, (entry.match(/\{\{.*?\}\}/g) ?? []).sort()]];
  return Object.entries(entry).flatMap(([key, value]) => listPlaceholders(value, `${path}.${key}`));
}

test("Hindi has every key of English, with the same placeholders", () => {
  expect(Object.fromEntries(listPlaceholders(DICTIONARIES.hi))).toEqual(
    Object.fromEntries(listPlaceholders(DICTIONARIES.en)),
  );
});
