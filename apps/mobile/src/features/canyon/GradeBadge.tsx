import type { Canyon } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/platform/plain";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

export type Grade = Pick<Canyon, "vertical" | "aquatic" | "commitment">;

export const GRADE_AXES = ["vertical", "aquatic", "commitment"] as const;
export const GRADE_PREFIX = { vertical: "v", aquatic: "a", commitment: "" };

/** "v4", or "v?" when it is not known. */
export const gradeCode = (grade: Grade, axis: keyof Grade): string =>
  GRADE_PREFIX[axis] + (grade[axis] ?? "?");

/** The difficulty code, such as v4 a3 III. */
export function GradeBadge({ grade, large }: { grade: Grade; large?: boolean }): ReactElement {
  const { palette } = useTheme();
  return (
    <Box style={styles.badge}>
      {GRADE_AXES.map((axis) => (
        <Text
          key={axis}
          variant={large ? "titleLarge" : "titleSmall"}
          style={[large ? styles.largeCell : styles.cell, { backgroundColor: palette.grade[axis] }]}
        >
          {gradeCode(grade, axis)}
        </Text>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", borderRadius: 6, overflow: "hidden" },
  cell: { paddingHorizontal: 7, paddingVertical: 2 },
  largeCell: { paddingHorizontal: 9, paddingVertical: 3 },
});
