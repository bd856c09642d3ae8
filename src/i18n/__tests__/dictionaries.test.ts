import { expect, test, vi } from "vitest";
import { chooseLocale } from "../choose-locale";
import { en } from "../en";
import { fr } from "../fr";
import { createTranslator } from "../translator";

const placeholders = (node) =>
  typeof node === "string"
    ? (node.match(/{{.*?}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(node).map(([key, value]) => [key, placeholders(value)]));

test("French has the same placeholders as English", () => {
  expect(placeholders(fr)).toEqual(placeholders(en));
});

test("the language follows the system or the choice, and formats follow the region", () => {
  const swiss = [
    { language: "de", region: "CH" },
    { language: "fr", region: "CH" },
  ];
  expect([
    chooseLocale("system", swiss),
    chooseLocale("en", swiss),
    chooseLocale("system", [{ language: "ja", region: null }]),
  ]).toEqual(["fr-CH", "en-CH", "en"]);
  expect(
    ["en-GB", "en-DE", "fr-FR"].map((locale) =>
      createTranslator(locale).t("common.volts", { value: 12.6 }),
    ),
  ).toEqual(["12.6 V", "12,6 V", "12,6\u00a0V"]);
});

test.each(["In & out <b>", "{{fault}}", "$t(common.back)", "$& 100%"])(
  "the label %s stays text",
  (label) => {
    expect(createTranslator("en").t("panel.faultTitle", { label, fault: "Lockout" })).toBe(
      `${label}: Lockout`,
    );
  },
);

test("plurals work without Intl.PluralRules, which Hermes lacks", () => {
  const { NumberFormat, DateTimeFormat, getCanonicalLocales } = Intl;
  vi.stubGlobal("Intl", { NumberFormat, DateTimeFormat, getCanonicalLocales });
  const { t } = createTranslator("fr-CA");
  const words = [0, 1, 2].map((count) => t("layout.summary", { version: 7, count }).slice(12));
  vi.unstubAllGlobals();
  expect(words).toEqual(["aucun bouton", "1 bouton", "2 boutons"]);
});
