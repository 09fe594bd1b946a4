import { expect, test } from "vitest";
import { messageValues } from "../testing/messageValues";
import {
  coreMessages,
  createMeasures,
  createTranslator,
  defineMessages,
  formatDuration,
  pickLanguage,
} from ".";

test("durations read as h:mm", () => {
  expect([255, 5, 60, 0].map(formatDuration)).toEqual(["4:15", "0:05", "1:00", "0:00"]);
});

test("a rope is never rounded down", () => {
  expect(createMeasures("en", "imperial").rope(50)).toBe("165 ft");
  expect(createMeasures("en", "imperial").rope(60.96)).toBe("200 ft");
  expect(createMeasures("en", "metric").rope(32.5)).toBe("33 m");
});

test("a trace of rain is never shown as none", () => {
  const said = (units) =>
    [0, 0.04, 2.54, 36.4].map(createMeasures("en", units).rain).join(", ").replaceAll("\u00a0", " ");
  expect(said("metric")).toBe("0 mm, 0.1 mm, 2.5 mm, 36 mm");
  expect(said("imperial")).toBe("0 in, 0.01 in, 0.1 in, 1.43 in");
});

test("figures follow the language", () => {
  expect(createMeasures("fr", "metric").height(7.5)).toBe("7,5 m");
  expect([999.4, 999.6, 1140].map(createMeasures("en", "metric").distance)).toEqual([
    "999 m",
    "1 km",
    "1.1 km",
  ]);
});

test("the language is the first that we speak", () => {
  expect(pickLanguage(["de-CH", "FR-ch", "en"])).toBe("fr");
  expect(pickLanguage(["es"])).toBe("en");
});

test("a person's text inside a message stays as it is", () => {
  const t = createTranslator({ list: defineMessages({ of: "By {{name}}" }, { of: "Par {{name}}" }) }, "fr");
  const name = "<b>$t(list.of) {{name}} $& l'eau";
  expect(t("list.of", { name })).toBe(`Par ${name}`);
});

test("French uses the same values as English", () => {
  for (const { en, fr } of Object.values(coreMessages)) expect(messageValues(fr)).toEqual(messageValues(en));
});
