import { type Canyon, formatPosition, type Place } from "@canyon-topo/core";
import { currentWords, type Words } from "@/i18n/words";
import { shareText } from "@/platform/shareText";
import { toast } from "@/platform/toast";
import { attempt } from "@/ui/attempt";

export const nameWithRegion = ({ name, region }: Canyon): string => (region ? `${name} (${region})` : name);

/** A line for each of these places that the canyon has. */
export function placeLines(canyon: Canyon, places: readonly Place[], { t }: Words): string[] {
  return places.flatMap((place) => {
    const position = canyon[place];
    return position
      ? t("emergency.line", { name: t(`canyon.place.${place}`), value: formatPosition(position) })
      : [];
  });
}

export function shareMessage(text: string): void {
  void attempt(async () => {
    if ((await shareText(text)) === "copied") toast(currentWords().t("emergency.copied"));
  });
}
