import { getLocales } from "expo-localization";

/** The device's languages in order of preference, as tags such as "fr-CH". */
export const deviceLanguageTags = (): string[] => getLocales().map(({ languageTag }) => languageTag);
