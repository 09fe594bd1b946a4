import {
  ACTIONS_ON,
  type ActionRecord,
  type ModerationAction,
  type QueueItem,
  warningKind,
} from "@canyon-topo/core";
import { mdiAlert, mdiEyeOffOutline, mdiFlag } from "@mdi/js";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { photosOf } from "@/features/conditions/Photos";
import { ReportBody } from "@/features/conditions/ReportBody";
import { useWords, type Words } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Card, Muted, Row } from "@/ui/layout";
import { Tag } from "@/ui/Tag";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { ActionSheet } from "./ActionSheet";

/** "Hidden · Anna · 3 Jan, 14:02", with the reason below. */
export function describeAction(record: ActionRecord, { t, dates }: Words): string {
  const { action, moderatorNickname, createdAt, reason } = record;
  const parts = [
    t(`moderation.done.${action}`),
    moderatorNickname ?? t("moderation.formerModerator"),
    dates.moment(createdAt),
  ];
  return [parts.join(" · "), reason].filter(Boolean).join("\n");
}

function isMended({ canyon, lastAction }: QueueItem): boolean {
  return lastAction?.action === "unpublish" && canyon !== null && canyon.updatedAt > lastAction.createdAt;
}

/** Leaves out what is in force already, or has nobody to fall on. */
function isOffered(action: ModerationAction, item: QueueItem): boolean {
  const { report, canyon, author } = item;
  if (action === "ban") return author !== null && author.banReason === null;
  if (action === "hide") return report?.hiddenBy !== "moderator";
  return action === "restore" || canyon?.moderationReason === null || isMended(item);
}

export function QueueCard({ item }: { item: QueueItem }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { palette } = useTheme();
  const [action, setAction] = useState<ModerationAction | null>(null);
  const { targetType, targetId, flags, reasons, author, report, canyon, lastAction } = item;
  const canyonId = report?.canyonId ?? canyon?.id;
  const isHiddenWarning = report?.hiddenBy === "flags" && warningKind(report) !== null;
  return (
    <Card>
      <Row style={styles.tags}>
        <Tag tone="water" label={t(`moderation.target.${targetType}`)} />
        {flags > 0 && <Tag tone="caution" icon={mdiFlag} label={t("moderation.flags", { count: flags })} />}
        {isHiddenWarning ? (
          <Tag tone="alarm" icon={mdiAlert} label={t("moderation.hiddenWarning")} />
        ) : (
          report?.state === "hidden" && <Tag icon={mdiEyeOffOutline} label={t("conditions.hidden.title")} />
        )}
        {canyon && canyon.status !== "published" && <Tag label={t(`canyon.status.${canyon.status}`)} />}
        {isMended(item) && <Tag tone="good" label={t("moderation.mended")} />}
        {author?.banReason ? <Tag tone="danger" label={t("moderation.authorBanned")} /> : null}
      </Row>
      {report ? (
        <ReportBody
          observation={report}
          heading={`${report.canyonName} · ${report.authorNickname}`}
          photos={photosOf(report)}
        />
      ) : (
        <Text variant="titleMedium">{[canyon?.name, author?.nickname].filter(Boolean).join(" · ")}</Text>
      )}
      {reasons.length > 0 && (
        <View style={[styles.reasons, { borderColor: palette.line }]}>
          <Muted small>{t("moderation.reasonsGiven")}</Muted>
          {[...new Set(reasons)].map((reason) => (
            <Text key={reason} variant="bodyMedium">
              {reason}
            </Text>
          ))}
        </View>
      )}
      {lastAction && <Muted small>{describeAction(lastAction, words)}</Muted>}
      <Row style={styles.tags}>
        {ACTIONS_ON[targetType]
          .filter((each) => isOffered(each, item))
          .map((each) => (
            <Button
              key={each}
              danger={each !== "restore"}
              label={t(`moderation.action.${each}`)}
              onPress={() => setAction(each)}
            />
          ))}
        {canyonId && (
          <Button
            mode="text"
            label={t("moderation.openCanyon")}
            onPress={() => router.push(`/canyon/${canyonId}${report ? "?tab=conditions" : ""}`)}
          />
        )}
      </Row>
      {action && (
        <ActionSheet
          action={action}
          target={{ targetType, targetId }}
          canyonId={canyonId}
          onClose={() => setAction(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { rowGap: 6 },
  reasons: { borderLeftWidth: 3, paddingLeft: 10, gap: 2 },
});
