import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/platform/plain";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { type Tone, useTheme } from "./theme";

type Props = {
  label: string;
  tone?: Tone;
  icon?: string;
  /** In place of an icon. */
  figure?: ReactNode;
};

/** A state, in words as well as colour. */
export const Tag = memo(function Tag({ label, tone = "neutral", icon, figure }: Props): ReactElement {
  const { background, text } = useTheme().palette.tone[tone];
  return (
    <Box style={[styles.tag, { backgroundColor: background }]}>
      {icon ? <Icon path={icon} size={16} color={text} /> : figure}
      <Text variant="labelMedium" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </Box>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 5,
    borderRadius: 6,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  label: { fontWeight: "700", flexShrink: 1 },
});
