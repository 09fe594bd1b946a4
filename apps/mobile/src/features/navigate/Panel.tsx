import type { Canyon } from "@canyon-topo/core";
import { mdiMenu } from "@mdi/js";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmergencyButton } from "@/features/emergency/EmergencyButton";
import { useWords } from "@/i18n/words";
import { Footer } from "@/platform/toast";
import { Button } from "@/ui/Button";
import { Muted, Row, readingColumn } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { LegMenu } from "./LegMenu";
import { legName } from "./legs";
import type { Leg, Outing } from "./outing";
import { TouchLock } from "./TouchLock";

export type LegViewProps = { canyon: Canyon; outing: Outing; notices: ReactNode };

type Props = {
  canyon: Canyon;
  leg: Leg;
  /** Beside the leg's name. */
  aside: ReactNode;
  children: ReactNode;
};

/** The figures and buttons of a leg, under the thumb. */
export function Panel({ canyon, leg, aside, children }: Props): ReactElement {
  const words = useWords();
  const { palette } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const name = legName(leg, words);
  return (
    <Footer
      style={[
        styles.panel,
        { backgroundColor: palette.card, borderColor: palette.line, paddingBottom: bottom },
      ]}
    >
      <ScrollView contentContainerStyle={[styles.content, readingColumn]}>
        <Row style={styles.title}>
          <Button
            mode="text"
            icon={mdiMenu}
            label={name}
            description={`${name} · ${words.t("navigate.menu.title")}`}
            onPress={() => setMenuOpen(true)}
            style={styles.menu}
          />
          {aside}
        </Row>
        {children}
        <Row>
          <TouchLock style={styles.action} />
          <EmergencyButton canyonId={canyon.id} style={styles.action} />
        </Row>
      </ScrollView>
      {isMenuOpen && <LegMenu canyon={canyon} onClose={() => setMenuOpen(false)} />}
    </Footer>
  );
}

/** A figure that is null is not known. */
export function Figures({ figures }: { figures: { value: string | null; label: string }[] }): ReactElement {
  const { t } = useWords();
  return (
    <Row style={styles.figures}>
      {figures.map(({ value, label }) => (
        <View key={label}>
          <Text variant={value ? "headlineMedium" : "titleMedium"}>{value ?? t("common.unknown")}</Text>
          <Muted small>{label}</Muted>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: "55%", borderTopWidth: 1 },
  content: { paddingHorizontal: 16, paddingBottom: 12, gap: 10 },
  title: { justifyContent: "space-between", rowGap: 0, marginBottom: -8 },
  action: { flexGrow: 1, flexBasis: 140 },
  menu: { marginLeft: -13 },
  figures: { justifyContent: "space-between", alignItems: "flex-end", columnGap: 20 },
});
