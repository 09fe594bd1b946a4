import type { Report } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Muted, Row } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { AnchorTag, VisitDate, WarningTag } from "./tags";

/** A report as it is quoted at its obstacle. */
export function ShortReport({ report }: { report: Report }): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  return (
    <View style={[styles.report, { borderColor: palette.line }]}>
      <Row style={styles.tags}>
        <VisitDate visitDate={report.visitDate} />
        <WarningTag report={report} />
        {report.anchorState !== "unknown" && <AnchorTag state={report.anchorState} />}
      </Row>
      <Text variant="bodyMedium">{report.text}</Text>
      <Muted small>{t("conditions.menu.title", { nickname: report.authorNickname })}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  report: { borderTopWidth: 1, paddingVertical: 8, gap: 4 },
  tags: { rowGap: 4 },
});
