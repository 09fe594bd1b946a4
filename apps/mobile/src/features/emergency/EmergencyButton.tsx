import { mdiPhoneAlert } from "@mdi/js";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";

export const EmergencyButton = memo(function EmergencyButton({
  canyonId,
  style,
}: {
  canyonId: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const label = useWords().t("emergency.title");
  return (
    <Button
      danger
      icon={mdiPhoneAlert}
      label={label}
      onPress={() => router.push(`/emergency/${canyonId}`)}
      style={style}
    />
  );
});
