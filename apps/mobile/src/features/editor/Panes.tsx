import { mdiUndo } from "@mdi/js";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { useTheme } from "@/ui/theme";
import { useIsWide } from "@/ui/useIsWide";

/** The form, and on a laptop what it makes beside it. A phone shows the form alone. */
export function Panes({ children, beside }: { children: ReactNode; beside: ReactNode }): ReactElement {
  const { palette } = useTheme();
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>{children}</View>
      {useIsWide() && (
        <View style={[styles.pane, styles.beside, { borderColor: palette.line }]}>{beside}</View>
      )}
    </View>
  );
}

export function UndoBand({ text, onUndo }: { text: string; onUndo(): void }): ReactElement {
  const { t } = useWords();
  const undo = <Button mode="text" icon={mdiUndo} label={t("editor.undo")} onPress={onUndo} />;
  return <Notice band tone="neutral" text={text} action={undo} />;
}

export const formStyles = StyleSheet.create({
  card: { gap: 16 },
  /** Fields that share a line while each has room for its label. */
  line: { alignItems: "flex-start", gap: 12 },
  shortField: { flexGrow: 1, flexBasis: 88 },
  field: { flexGrow: 1, flexBasis: 130 },
  nested: { gap: 12, paddingHorizontal: 0 },
  fill: { flex: 1 },
});

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  beside: { borderLeftWidth: 1 },
});
