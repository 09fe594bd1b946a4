import { mdiStar, mdiStarOutline } from "@mdi/js";
import type { ReactElement } from "react";
import * as z from "zod";
import { useWords } from "@/i18n/words";
import { createCollection } from "@/storage/collection";
import type { Format } from "@/storage/format";
import { attempt } from "@/ui/attempt";
import { IconButton } from "@/ui/Button";
import { useTheme } from "@/ui/theme";

export const favouriteFormat: Format<{ addedAt: number }> = {
  name: "favourites",
  version: 1,
  schema: z.object({ addedAt: z.number() }),
};

/** By canyon id. They belong to the device, and need no account. */
export const favourites = createCollection(favouriteFormat);

export function FavouriteButton({ canyonId }: { canyonId: string }): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const isFavourite = favourites.use((all) => canyonId in all);
  const toggle = (): void =>
    isFavourite ? favourites.remove(canyonId) : favourites.put(canyonId, { addedAt: Date.now() });
  return (
    <IconButton
      icon={isFavourite ? mdiStar : mdiStarOutline}
      color={isFavourite ? palette.leg.approach : undefined}
      label={t(isFavourite ? "search.unfavourite" : "search.favourite")}
      onPress={() => attempt(toggle)}
    />
  );
}
