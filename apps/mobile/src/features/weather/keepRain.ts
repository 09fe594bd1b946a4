import type { Rain } from "@canyon-topo/core";
import { downloads } from "@/features/library/downloads";
import { exclusively } from "@/platform/otherTabs";
import { savedRain } from "./storedRain";

/** Saves it if the canyon is downloaded. Never fails: a guide is whole without its weather. */
export async function keepRain(canyonId: string, rain: Rain | null): Promise<void> {
  if (!rain) return;
  await exclusively("library", async () => {
    if (downloads.read()[canyonId]) await savedRain.write(canyonId, rain);
  }).catch(() => {});
}
