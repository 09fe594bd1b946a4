import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { Box } from "@/platform/plain";
import type { BoxProps } from "@/platform/plain.types";
import { FormScroll } from "./FormScroll";
import { Text } from "./Text";
import { READING_WIDTH, useTheme } from "./theme";

/** Centres content and keeps it readable on a laptop. */
export const readingColumn: ViewStyle = { width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" };

export const pageContent: ViewStyle = { ...readingColumn, padding: 16, gap: 12 };

/** A screen's scrolling body. */
export function Page({ children, style }: BoxProps): ReactElement {
  return (
    // Focusable, so that a page of plain text scrolls by keyboard.
    <FormScroll tabIndex={0} contentContainerStyle={[pageContent, style]}>
      {children}
    </FormScroll>
  );
}

/** Side by side, wrapping when text is large or the screen narrow. */
export function Row({ children, style }: BoxProps): ReactElement {
  return <Box style={[styles.row, style]}>{children}</Box>;
}

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="titleSmall" role="heading" aria-level={2} style={styles.shrink}>
      {children}
    </Text>
  );
}

type MutedProps = { children: ReactNode; small?: boolean; numberOfLines?: number };

export function Muted({ children, small, numberOfLines }: MutedProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Text
      variant={small ? "bodySmall" : "bodyMedium"}
      numberOfLines={numberOfLines}
      style={[styles.shrink, { color: palette.muted }]}
    >
      {children}
    </Text>
  );
}

export function Card({
  title,
  aside,
  children,
  style,
}: BoxProps & { title?: string; aside?: ReactNode }): ReactElement {
  const { palette } = useTheme();
  return (
    <Box style={[styles.card, { backgroundColor: palette.card }, style]}>
      {title !== undefined && (
        <Row style={styles.spread}>
          <Heading>{title}</Heading>
          {aside}
        </Row>
      )}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  spread: { justifyContent: "space-between" },
  shrink: { flexShrink: 1, minWidth: 0 },
  card: { borderRadius: 14, padding: 16, gap: 8 },
});
