import { mdiNavigationVariant } from "@mdi/js";
import { router } from "expo-router";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";

export function NavigateButton({
  canyonId,
  style,
}: {
  canyonId: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useWords();
  return (
    <Button
      mode="filled"
      icon={mdiNavigationVariant}
      label={t("navigate.title")}
      onPress={() => router.push(`/navigate/${canyonId}`)}
      style={style}
    />
  );
}
