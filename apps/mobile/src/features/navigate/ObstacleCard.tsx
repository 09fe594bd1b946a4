import type { ObstacleType } from "@canyon-topo/core";
import { OBSTACLE_ICONS, type ObstacleWords } from "@canyon-topo/core/topo";
import { mdiAlert, mdiCancel } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Card, Muted } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { type Tone, useTheme } from "@/ui/theme";

type Props = {
  type: ObstacleType;
  words: ObstacleWords;
  /** Set on the one that comes next. */
  caption?: string;
};

/** Read at arm's length, through spray. */
export function ObstacleCard({ type, words, caption }: Props): ReactElement {
  const { palette } = useTheme();
  const { title, details, forbidden, hazards, caution, note, escape: exit } = words;
  const size = caption ? styles.next : styles.now;
  const detail = caption ? styles.nextDetail : styles.nowDetail;
  return (
    <Card>
      {caption ? <Muted>{caption}</Muted> : null}
      <View style={styles.row}>
        <Icon path={OBSTACLE_ICONS[type]} size={caption ? 30 : 40} color={palette.primary} />
        <Text role="heading" aria-level={2} maxFontSizeMultiplier={1.2} style={[styles.words, size]}>
          {/* A height stays with its unit. */}
          {title.replace(/(\d) /g, "$1\u00a0")}
        </Text>
      </View>
      {forbidden && <Flag tone="alarm" icon={mdiCancel} text={`${forbidden.title}. ${forbidden.advice}`} />}
      {!forbidden && exit?.lastExit && <Flag tone="alarm" text={exit.lastExit} />}
      {details.length > 0 && <Text style={detail}>{details.join("\u00a0· ")}</Text>}
      {hazards.length > 0 && <Flag tone="danger" text={hazards.join(" · ")} />}
      {caution && <Flag tone="caution" text={caution} />}
      {note && <Text style={caption ? styles.nextNote : styles.nextDetail}>{note}</Text>}
    </Card>
  );
}

type FlagProps = { tone: Tone; text: string; icon?: string; more?: string | null };

export function Flag({ tone, text, icon = mdiAlert, more }: FlagProps): ReactElement {
  const { background, text: color } = useTheme().palette.tone[tone];
  return (
    <View style={[styles.row, styles.flag, { backgroundColor: background }]}>
      <Icon path={icon} size={28} color={color} />
      <View style={styles.words}>
        <Text variant="titleLarge" style={{ color }}>
          {text}
        </Text>
        {more ? (
          <Text variant="bodyLarge" style={{ color }}>
            {more}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  words: { flex: 1, minWidth: 0 },
  flag: { borderRadius: 10, paddingHorizontal: 12, paddingVertical: 8 },
  now: { fontSize: 42, lineHeight: 48, fontWeight: "700" },
  nowDetail: { fontSize: 26, lineHeight: 32, fontWeight: "500" },
  next: { fontSize: 30, lineHeight: 36, fontWeight: "700" },
  nextDetail: { fontSize: 21, lineHeight: 27 },
  nextNote: { fontSize: 18, lineHeight: 24 },
});
