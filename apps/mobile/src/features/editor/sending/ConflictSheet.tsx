import { mdiRadioboxBlank, mdiRadioboxMarked } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Heading, Muted, Row } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { partName } from "../draft/checklist";
import type { Part } from "../draft/content";
import { useEditor } from "../draft/useDraft";
import type { Conflict, Side } from "./conflict";
import { differingLines } from "./differingLines";

type Props = { conflict: Conflict; onResolve(taken: Part[]): void; onClose(): void };

const SIDES = ["mine", "theirs"] as const;

/** Shows each part that someone else changed beside the author's own. Nothing is sent from here. */
export function ConflictSheet({ conflict: { changes, theirs }, onResolve, onClose }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const mine = useEditor().draft();
  // What only they changed is taken. What both changed waits for an answer.
  const [chosen, setChosen] = useState<Partial<Record<Part, Side>>>(() =>
    Object.fromEntries(changes.filter(({ byBoth }) => !byBoth).map(({ part }) => [part, "theirs"])),
  );
  const parts = changes.map(({ part }) => part);
  const footer = (
    <Button
      mode="filled"
      label={t("editor.conflict.apply")}
      disabled={parts.some((part) => !chosen[part])}
      onPress={() => onResolve(parts.filter((part) => chosen[part] === "theirs"))}
    />
  );
  return (
    <Sheet title={t("editor.conflict.title")} footer={footer} onClose={onClose}>
      <Text variant="bodyLarge">{t("editor.conflict.body")}</Text>
      {changes.map(({ part, byBoth }) => {
        const lines = differingLines(part, { mine, theirs }, words);
        return (
          <View key={part} role="radiogroup" aria-label={t(partName(part))} style={styles.part}>
            <Heading>{t(partName(part))}</Heading>
            <Muted small>{t(byBoth ? "editor.conflict.byBoth" : "editor.conflict.byThem")}</Muted>
            {SIDES.map((side) => (
              <Version
                key={side}
                title={t(`editor.conflict.${side}`)}
                text={lines[side].join("\n")}
                selected={chosen[part] === side}
                onPress={() => setChosen({ ...chosen, [part]: side })}
              />
            ))}
          </View>
        );
      })}
    </Sheet>
  );
}

type VersionProps = { title: string; text: string; selected: boolean; onPress(): void };

function Version({ title, text, selected, onPress }: VersionProps): ReactElement {
  const { palette } = useTheme();
  const look = selected
    ? { backgroundColor: palette.selected, borderColor: palette.primary }
    : { borderColor: palette.outline };
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.version, look]}
    >
      <View style={styles.part}>
        <Row>
          <Icon path={selected ? mdiRadioboxMarked : mdiRadioboxBlank} size={20} />
          <Text variant="labelLarge">{title}</Text>
        </Row>
        <Text variant="bodyMedium">{text}</Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  part: { gap: 6 },
  version: { borderWidth: 1, borderRadius: 10, padding: 12 },
});
