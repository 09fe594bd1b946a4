import {
  createMeasures,
  createTranslator,
  type KeyOf,
  type Language,
  type Measures,
  pickLanguage,
  type Translate,
  type Units,
} from "@canyon-topo/core";
import { deviceLanguageTags } from "@/platform/deviceLocale";
import { onWake } from "@/platform/wake";
import { type Settings, settings } from "@/storage/settings";
import { appMessages } from "./areas";
import { createDates, type Dates, today } from "./dates";

export type AppKey = KeyOf<typeof appMessages>;

/** Everything that depends on the reader's language and units. */
export type Words = {
  language: Language;
  units: Units;
  t: Translate<AppKey>;
  measures: Measures;
  dates: Dates;
  fileSize(bytes: number): string;
};

const made = new Map<string, Words>();

function wordsFor({ language: chosen, units }: Settings): Words {
  const known = made.get(chosen + units);
  if (known) return known;
  const language = chosen === "device" ? pickLanguage(deviceLanguageTags()) : chosen;
  const t = createTranslator(appMessages, language);
  const measures = createMeasures(language, units);
  const fileSize = (bytes: number): string =>
    bytes < 999_000
      ? t("common.kilobytes", { size: measures.number(Math.ceil(bytes / 1e3)) })
      : t("common.megabytes", { size: measures.number(bytes / 1e6, 1) });
  const words = { language, units, t, measures, dates: createDates(language), fileSize };
  made.set(chosen + units, words);
  return words;
}

export const useWords = (): Words => settings.use(wordsFor);

/** For code outside components. */
export const currentWords = (): Words => wordsFor(settings.get());

/**
 * A phone keeps the app open for days, and a row drawn on Sunday must not still call a report "today" on Friday.
 * Waking on another day makes new words, so whatever reads them is drawn again. Returns the way to stop.
 */
export function renewWordsDaily(): () => void {
  let day = today();
  return onWake(() => {
    if (day === today()) return;
    day = today();
    made.clear();
    // Nothing is stored: this only has each `useWords` ask again.
    settings.use.setState({});
  });
}
