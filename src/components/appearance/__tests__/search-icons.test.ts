import { expect, test } from "vitest";
import { createTranslator } from "../../../i18n/translator";
import { searchIcons } from "../search-icons";

const find = (language, query) =>
  searchIcons(createTranslator(language).t, query).flatMap(({ icons }) => icons);

test("search ignores case, accents, plurals and word order", () => {
  expect([
    find("en", " PUMPS "),
    find("en", "light fog"),
    find("fr", "echelle"),
    find("en", "zzz"),
  ]).toEqual([["pump", "bilge-pump"], ["fog-light"], ["ladder"], []]);
});

test("the set has at least 80 icons, with the spec's two among them", () => {
  expect(find("en", "").length).toBeGreaterThanOrEqual(80);
  expect(find("en", "")).toEqual(expect.arrayContaining(["light", "lock"]));
});
