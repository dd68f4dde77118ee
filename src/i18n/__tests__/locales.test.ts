import { createI18n, selectLanguage } from "..";
import { en } from "../locales/en";
import { zh } from "../locales/zh";

function flattenStrings(strings, prefix = "") {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Chinese has one plural form, so the English `_one` strings have no counterpart. */
function getSharedStrings(locale) {
  return flattenStrings(locale).filter(([key]) => !key.endsWith("_one"));
}

function getPlaceholdersByKey(locale) {
  return Object.fromEntries(
    getSharedStrings(locale).map(([key, value]) => [key, new Set(value.match(/{{\w+/g))]),
  );
}

it("has the same keys and placeholders in English and Chinese", () => {
  expect(getPlaceholdersByKey(zh)).toEqual(getPlaceholdersByKey(en));
});

it("has an English singular for each plural", () => {
  const keys = flattenStrings(en).map(([key]) => key);
  const singularKeys = keys
    .filter((key) => key.endsWith("_other"))
    .map((key) => key.replace(/_other$/, "_one"));

  expect(keys).toEqual(expect.arrayContaining(singularKeys));
});

it("selects the first supported device language", () => {
  expect(selectLanguage(["fr", "zh", "en"])).toBe("zh");
});

it("selects English when no device language is supported", () => {
  expect(selectLanguage(["fr", null])).toBe("en");
});

it("interpolates user text without escaping it", () => {
  const text = createI18n("en").t("common.dates.todayAt", { time: "<R&D>" });

  expect(text).toBe("Today, <R&D>");
});
