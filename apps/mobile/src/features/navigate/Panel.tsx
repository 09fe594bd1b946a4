import type { Canyon } from "@canyon-topo/core";
import { isWeak } from "@canyon-topo/core/navigation";
import { mdiArrowRight, mdiCheck, mdiMenu } from "@mdi/js";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmergencyButton } from "@/features/emergency/EmergencyButton";
import { useWords } from "@/i18n/words";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Muted, Row, readingColumn } from "@/ui/layout";
import { Tag } from "@/ui/Tag";
import { useTheme } from "@/ui/theme";
import { describeAccuracy, describeAge, useNow } from "./fixAge";
import { useGuidance } from "./guidanceState";
import { finishOuting, LegMenu } from "./LegMenu";
import { legAfter, legName } from "./legs";
import { continueTo, type Leg, type Outing } from "./outing";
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
    <View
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
    </View>
  );
}

export function GpsStatus(): ReactElement {
  const words = useWords();
  const now = useNow();
  const fix = useGuidance((state) => state.fix);
  const isDoubtful = useGuidance(({ walking }) => walking?.walk.offTrack.weak) ?? (fix && isWeak(fix, now));
  const reading = fix && `${describeAccuracy(fix, words)} · ${describeAge(fix.time, now, words)}`;
  if (isDoubtful)
    return <Tag tone="caution" label={[words.t("navigate.gps.weak"), reading].filter(Boolean).join(" ")} />;
  return <Muted small>{reading ? `GPS ${reading}` : words.t("navigate.gps.none")}</Muted>;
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

/** Leads from one leg to the next, and from the last to the end of the outing. */
export function NextLegButton({
  canyon,
  leg,
  isDue,
}: {
  canyon: Canyon;
  leg: Leg;
  isDue: boolean;
}): ReactElement {
  const { t } = useWords();
  const next = legAfter(leg, canyon);
  return (
    <Button
      mode={isDue ? "filled" : "text"}
      icon={next ? mdiArrowRight : mdiCheck}
      label={t(`navigate.next.${next ?? "finish"}`)}
      onPress={() => attempt(() => (next ? continueTo(next) : finishOuting(canyon.id)))}
    />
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
