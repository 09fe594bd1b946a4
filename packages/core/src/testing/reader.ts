import { coreMessages, createMeasures, createTranslator } from "../messages";

export const readerOf = (language = "en", units = "metric") => ({
  language,
  t: createTranslator(coreMessages, language),
  measures: createMeasures(language, units),
});
