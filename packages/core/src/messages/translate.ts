import { createInstance } from "i18next";
import type { coreMessages } from "./areas";
import { type KeyOf, LANGUAGES, type Language, type MessageAreas } from "./define";

export type CoreKey = KeyOf<typeof coreMessages>;
export type MessageValues = Record<string, string | number>;
export type Translate<Key extends string = CoreKey> = (key: Key, values?: MessageValues) => string;

/** What a rule has to say, before the reader's language is known. */
export type Message = { key: CoreKey; values?: MessageValues };

export function createTranslator<Areas extends MessageAreas>(
  areas: Areas,
  language: Language,
): Translate<KeyOf<Areas>> {
  const translation = Object.fromEntries(Object.entries(areas).map(([area, text]) => [area, text[language]]));
  const i18next = createInstance();
  void i18next.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // Messages are plain text. Whatever puts one in markup escapes it there.
    interpolation: { escapeValue: false },
  });
  // A long list asks for the same few words thousands of times.
  const plain = new Map<string, string>();
  return (key, values) => {
    if (values) return i18next.t(key, { replace: values, count: countIn(values) });
    if (!plain.has(key)) plain.set(key, i18next.t(key));
    return plain.get(key) as string;
  };
}

function countIn(values: MessageValues): number | undefined {
  return typeof values.count === "number" ? values.count : undefined;
}

/** The first language that we speak among tags such as "fr-CH", in order of preference. */
export function pickLanguage(tags: readonly string[]): Language {
  const spoken = tags.map((tag) =>
    LANGUAGES.find((language) => language === tag.toLowerCase().split("-")[0]),
  );
  return spoken.find((language) => language !== undefined) ?? "en";
}
