import { mdiChevronRight } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Box } from "@/platform/plain";
import { Icon } from "./Icon";
import { Muted } from "./layout";
import { Text } from "./Text";
import { useTheme } from "./theme";

type Props = { icon: string; title: string; detail?: string; danger?: boolean; onPress(): void };

/** A line in a card or a sheet that leads somewhere. */
export function ListItem({ icon, title, detail, danger, onPress }: Props): ReactElement {
  const { palette } = useTheme();
  return (
    <TouchableRipple borderless role="button" onPress={() => onPress()} style={styles.item}>
      <Box style={styles.row}>
        <Icon path={icon} color={danger ? palette.error : palette.primary} />
        <Box style={styles.words}>
          <Text variant="bodyLarge" style={danger && { color: palette.error }}>
            {title}
          </Text>
          {detail ? <Muted small>{detail}</Muted> : null}
        </Box>
        <Icon path={mdiChevronRight} size={20} color={palette.muted} />
      </Box>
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
