import type { LatLng } from "@canyon-topo/core";
import { mdiOpenInNew } from "@mdi/js";
import { memo, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useWords } from "@/i18n/words";
import { openExternalMaps } from "@/platform/otherApps";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";

type Props = {
  goal: LatLng;
  name: string;
  mode: "text" | "outlined" | "filled";
  style?: StyleProp<ViewStyle>;
};

export const ExternalMapsButton = memo(function ExternalMapsButton({
  goal,
  name,
  mode,
  style,
}: Props): ReactElement {
  const label = useWords().t("navigate.externalMaps");
  return (
    <Button
      mode={mode}
      icon={mdiOpenInNew}
      label={label}
      description={`${label} · ${name}`}
      onPress={() => attempt(() => openExternalMaps(goal))}
      style={style}
    />
  );
});
