import { foldedWords } from "@canyon-topo/core";
import { type ReactElement, useMemo, useState } from "react";
import { useCatalogue } from "@/features/catalogue/catalogue";
import { useWords } from "@/i18n/words";
import { Choices } from "@/ui/Chip";
import { TextField } from "@/ui/TextField";

const MOST_SHOWN = 8;

const folded = (text: string): string => foldedWords(text).join(" ");

export function RegionFilter({
  region,
  onPress,
}: {
  region: string | undefined;
  onPress(region: string): void;
}): ReactElement | null {
  const { t } = useWords();
  const canyons = useCatalogue((catalogue) => catalogue.canyons);
  const regions = useMemo(
    () => canyons.index.regions().map((name) => ({ name, key: folded(name) })),
    [canyons],
  );
  const [typed, setTyped] = useState("");
  if (regions.length === 0) return null;

  const wanted = folded(typed);
  const matches = regions.filter(({ key }) => key.includes(wanted)).slice(0, MOST_SHOWN);
  const options = [...new Set([...(region ? [region] : []), ...matches.map(({ name }) => name)])];
  return (
    <>
      {regions.length > MOST_SHOWN && (
        <TextField label={t("search.findRegion")} value={typed} onChangeText={setTyped} autoCorrect={false} />
      )}
      <Choices
        label={t("search.region")}
        options={options}
        name={String}
        value={region ?? null}
        onPress={onPress}
        help={matches.length === 0 ? t("search.noRegion") : undefined}
      />
    </>
  );
}
