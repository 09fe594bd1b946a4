import type { Drive, Road, TimedFix, Trail, Walk } from "@canyon-topo/core/navigation";
import { create } from "zustand";
import { currentWords } from "@/i18n/words";
import type { Fix } from "@/platform/position";
import { speak } from "@/platform/speech";
import { navigation } from "./outing";

/** What the leg under way shows. It lives outside the screens, since it goes on while the phone is locked. */
export type Guidance = {
  fix: Fix | null;
  walking: { trail: Trail; walk: Walk } | null;
  /** The present warning makes no more noise. The next one will. */
  silenced: boolean;
  driving: { road: Road; drive: Drive } | null;
  routing: { busy: boolean; error: unknown };
};

export const NO_GUIDANCE: Guidance = {
  fix: null,
  walking: null,
  silenced: false,
  driving: null,
  routing: { busy: false, error: null },
};

export const useGuidance = create<Guidance>(() => NO_GUIDANCE);

/** Follows one leg. `show` is how it changes what is on screen. */
export type Guide = { onFix(fix: TimedFix): void; onTick(time: number): void; askAgain?(): void };
export type Show = (changes: Partial<Guidance>) => void;

/** A phone with no voice, or no sound, still shows the same on its screen. */
export const ignoreMute = (): void => {};

export function say(text: string): void {
  if (navigation.get().voice) speak(text, currentWords().language).catch(ignoreMute);
}
