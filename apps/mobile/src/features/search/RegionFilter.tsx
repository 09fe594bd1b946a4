import { type ReactElement, useState } from "react";
import { useRegions } from "@/features/catalogue/useRegions";
import { useWords } from "@/i18n/words";
import { Choices } from "@/ui/Chip";
import { TextField } from "@/ui/TextField";

const MOST_SHOWN = 8;

export function RegionFilter({
  region,
  onPress,
}: {
  region: string | undefined;
  onPress(region: string): void;
}): ReactElement | null {
  const { t } = useWords();
  const [typed, setTyped] = useState("");
  const { total, matches } = useRegions(typed);
  if (total === 0) return null;

  const options = [...new Set([...(region ? [region] : []), ...matches.slice(0, MOST_SHOWN)])];
  return (
    <>
      {total > MOST_SHOWN && (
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
