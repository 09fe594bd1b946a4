import { mdiChevronRight } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Icon } from "./Icon";
import { Muted } from "./layout";
import { useTheme } from "./theme";

type Props = { icon: string; title: string; detail?: string; danger?: boolean; onPress(): void };

/** A line in a card or a sheet that leads somewhere. */
export function ListItem({ icon, title, detail, danger, onPress }: Props): ReactElement {
  const { palette } = useTheme();
  return (
    <TouchableRipple borderless role="button" onPress={() => onPress()} style={styles.item}>
      <View style={styles.row}>
        <Icon path={icon} color={danger ? palette.error : palette.primary} />
        <View style={styles.words}>
          <Text variant="bodyLarge" style={danger && { color: palette.error }}>
            {title}
          </Text>
          {detail ? <Muted small>{detail}</Muted> : null}
        </View>
        <Icon path={mdiChevronRight} size={20} color={palette.muted} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  item: { borderRadius: 10, marginHorizontal: -8 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: 52,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
