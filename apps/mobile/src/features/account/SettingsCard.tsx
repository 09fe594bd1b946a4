import { LANGUAGES, UNITS } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { type Settings, settings, THEMES } from "@/storage/settings";
import { attempt } from "@/ui/attempt";
import { Choices } from "@/ui/Chip";
import { Card } from "@/ui/layout";

const change = (changes: Partial<Settings>): void => void attempt(() => settings.update(changes));

export function SettingsCard(): ReactElement {
  const { t } = useWords();
  const current = settings.use();
  const name = (option: Settings["language" | "units" | "theme"]): string => t(`account.settings.${option}`);
  return (
    <Card title={t("account.settings.title")}>
      <Choices
        label={t("account.settings.language")}
        options={["device", ...LANGUAGES] as const}
        name={name}
        value={current.language}
        onPress={(language) => change({ language })}
      />
      <Choices
        label={t("account.settings.units")}
        options={UNITS}
        name={name}
        value={current.units}
        onPress={(units) => change({ units })}
      />
      <Choices
        label={t("account.settings.theme")}
        options={THEMES}
        name={name}
        value={current.theme}
        onPress={(theme) => change({ theme })}
      />
    </Card>
  );
}
