import * as Speech from "expo-speech";

/** Cuts short what was being said: an old instruction is worse than none. */
export async function speak(text: string, language: string): Promise<void> {
  await Speech.stop();
  Speech.speak(text, { language });
}
