// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import "intl-pluralrules";

import { createInstance } from "i18next";
import type { i18n } from "i18next";

import { en } from "./locales/en";
import { zh } from "./locales/zh";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = "en" | "zh";

/** Returns the first supported language among the device's preferences, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === "en" || code === "zh") ?? "en";
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, zh: { translation: zh } },
    initAsync: false,
    showSupportNotice: false,
    // React renders strings as text, so HTML escaping would only corrupt titles.
    interpolation: { escapeValue: false },
  });
  return instance;
}
