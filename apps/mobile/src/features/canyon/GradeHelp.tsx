import type { GRADES } from "@canyon-topo/core";
import { mdiHelpCircleOutline } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { type AppKey, useWords } from "@/i18n/words";
import { Icon } from "@/ui/Icon";
import { Heading, Muted, Row } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import { GRADE_AXES, type Grade, GradeBadge, gradeCode } from "./GradeBadge";

/** The line of help for one axis of a grade. */
export function gradeHelpKey(grade: Grade, axis: keyof Grade): AppKey {
  if (axis === "commitment")
    return grade.commitment ? `grades.commitment.${grade.commitment}` : "grades.unknown";
  const level = grade[axis] as (typeof GRADES)[number] | null;
  return level ? `grades.${axis}.${level}` : "grades.unknown";
}

/** The grade, explained for a beginner at a tap. */
export function GradeHelp({ grade }: { grade: Grade }): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <TouchableRipple borderless role="button" onPress={() => setOpen(true)} style={styles.button}>
        <Row>
          <GradeBadge large grade={grade} />
          <View role="img" aria-label={t("grades.title")}>
            <Icon path={mdiHelpCircleOutline} size={20} color={palette.muted} />
          </View>
        </Row>
      </TouchableRipple>
      {isOpen && (
        <Sheet title={t("grades.title")} onClose={() => setOpen(false)}>
          {GRADE_AXES.map((axis) => (
            <View key={axis} style={[styles.axis, { backgroundColor: palette.grade[axis] }]}>
              <Heading>{`${gradeCode(grade, axis)} · ${t(`grades.scale.${axis}`)}`}</Heading>
              <Text variant="bodyLarge">{t(gradeHelpKey(grade, axis))}</Text>
            </View>
          ))}
          <Muted>{t("grades.caveat")}</Muted>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, justifyContent: "center", borderRadius: 6 },
  axis: { borderRadius: 12, padding: 14, gap: 4 },
});
