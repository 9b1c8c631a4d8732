import { createInstance, type i18n } from "i18next";
import { DICTIONARIES } from "@/constants/translations";
import type { Language } from "@/types/common";
import { createDateFormatter, formatNumber, formatRupees } from "./format";
import { formatPlate } from "./plate";

/** Creates the translator of both app and server, with the formats that the dictionaries use. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: DICTIONARIES.en }, hi: { translation: DICTIONARIES.hi } },
    initAsync: false,
    // The output is rendered as native text or sent by SMS, never as HTML.
    interpolation: { escapeValue: false },
  });

  const { formatter } = instance.services;
  for (const style of ["day", "time", "dateTime"] as const) {
    formatter?.addCached(style, (lng = language) => createDateFormatter(style, lng));
  }
  formatter?.add("number", formatNumber);
  formatter?.add("rupees", formatRupees);
  formatter?.add("plate", formatPlate);
  for (const name of ["documentKind", "rejectCode", "fareField"] as const) {
    formatter?.add(name, (key, lng = language) =>
      instance.getResource(lng, "translation", `${name}s.${key}`),
    );
  }
  return instance;
}
