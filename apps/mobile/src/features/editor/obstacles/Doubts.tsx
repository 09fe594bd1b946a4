import { type Doubt, toggleVouched, withAnswers } from "@canyon-topo/core";
import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from "@mdi/js";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import { useDraft, useEditor } from "../draft/useDraft";

/**
 * The jumps, slides and downclimbs that wait for the author's word. A ticked line keeps its place, so that a second
 * tap undoes the first and never lands on the next line.
 */
export function Doubts({ doubts }: { doubts: readonly Doubt[] }): ReactElement {
  const { t } = useWords();
  const editor = useEditor();
  // The reading waits for a pause in typing, but a tick must show at once.
  const notebook = useDraft((draft) => draft.notebook);
  const { background, text: color } = useTheme().palette.tone.caution;
  const title = t("editor.notebook.doubts", { count: doubts.length });
  return (
    <View role="group" aria-label={title} style={[styles.box, { backgroundColor: background }]}>
      <View style={styles.words}>
        <Text variant="titleSmall" style={{ color }}>
          {title}
        </Text>
        <Text variant="bodySmall" style={{ color }}>
          {t("editor.notebook.doubtsHelp")}
        </Text>
      </View>
      {withAnswers(notebook, doubts).map((doubt) => (
        <Pressable
          key={doubt.start}
          role="checkbox"
          aria-checked={doubt.vouched}
          onPress={() => editor.edit({ notebook: toggleVouched(editor.draft().notebook, doubt) })}
          style={({ pressed }) => [styles.line, pressed && styles.pressed]}
        >
          <Icon path={doubt.vouched ? mdiCheckboxMarked : mdiCheckboxBlankOutline} color={color} />
          <Text variant="bodyMedium" style={[styles.text, { color }]}>
            {doubt.text}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 14, paddingBottom: 4 },
  words: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4, gap: 2 },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  pressed: { opacity: 0.6 },
  text: { flex: 1, minWidth: 0 },
});
