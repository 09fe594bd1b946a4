import { formatPosition } from "@canyon-topo/core";
import { formatDegreesMinutes, surerFix, type TimedFix } from "@canyon-topo/core/navigation";
import { mdiAccountClockOutline, mdiExitRun, mdiMessageText, mdiPhone, mdiShareVariant } from "@mdi/js";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useCanyon } from "@/features/canyon/useCanyon";
import { describeAccuracy, describeAge, useNow } from "@/features/navigate/fixAge";
import { LocationNotice } from "@/features/navigate/LocationNotice";
import { navigation } from "@/features/navigate/outing";
import { useLocationAccess } from "@/features/navigate/useLocationAccess";
import { useOutingCanyon } from "@/features/navigate/useOutingCanyon";
import { useWords } from "@/i18n/words";
import { call, writeTextMessage } from "@/platform/otherApps";
import { watchPosition } from "@/platform/position";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { ListItem } from "@/ui/ListItem";
import { Card, Muted, Page } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { placeLines, shareMessage } from "./share";
import { rescueMessage, type Whereabouts, whereabouts } from "./situation";

/** Older than this, a position is where the party was, not where it is. */
const PRESENT_MS = 120_000;
/** Beyond this, a position may be on the wrong side of the ridge, as one from a mobile mast is. */
const ROUGH_M = 100;
/** A party may be stuck for days, but what was marked on an earlier visit must not reach the rescuers. */
const SAME_OUTING_MS = 3 * 24 * 3_600_000;

/** Nothing here waits for the canyon, the GPS or the network: the call can always be made. */
export function EmergencyScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const id = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  const outing = navigation.use(({ outing: kept }) =>
    kept?.canyonId === id && Date.now() - kept.touchedAt < SAME_OUTING_MS ? kept : null,
  );
  const [latest, begun] = [useCanyon(id).canyon, useOutingCanyon(outing)];
  // A mark counts obstacles in the version that the descent began with.
  const mark = begun ? (outing?.mark ?? null) : null;
  const canyon = (mark ? begun : (latest ?? begun)) ?? undefined;
  const place = useMemo(() => canyon && whereabouts(canyon, mark, words), [canyon, mark, words]);

  const access = useLocationAccess();
  const [fix, setFix] = useState(outing?.lastFix ?? null);
  useEffect(() => {
    if (access.permission === "granted")
      return watchPosition((next) => setFix((last) => surerFix(last, next)));
  }, [access.permission]);
  const message = (): string => rescueMessage({ canyon, fix, place }, words);

  return (
    <Screen
      title={t("emergency.title")}
      subtitle={canyon?.name}
      footer={
        <>
          <Button
            icon={mdiMessageText}
            label={t("emergency.text")}
            onPress={() => attempt(() => writeTextMessage(message()))}
            style={styles.action}
          />
          <Button
            mode="filled"
            danger
            icon={mdiPhone}
            label={t("emergency.call", { number: "112" })}
            onPress={() => attempt(() => call("112"))}
            style={styles.action}
          />
        </>
      }
    >
      <Page>
        <LocationNotice access={access} title={t("emergency.denied")} />
        {fix ? (
          <PositionCard fix={fix} />
        ) : (
          access.permission !== "denied" && (
            <Notice title={t("navigate.gps.none")} text={t("emergency.waiting")} />
          )
        )}
        {canyon && place && (
          <Card title={t("emergency.canyon")}>
            <View>
              <Text variant="titleLarge">{canyon.name}</Text>
              <Muted>
                {[canyon.region, ...placeLines(canyon, ["start", "end"], words)].filter(Boolean).join("\n")}
              </Muted>
            </View>
            <InCanyon {...place} />
          </Card>
        )}
        <Card title={t("emergency.help.title")}>
          <Text variant="bodyMedium">{t("emergency.help.number")}</Text>
          <Text variant="bodyMedium">{t("emergency.help.text")}</Text>
          <View>
            <ListItem
              icon={mdiPhone}
              title={t("emergency.call", { number: "911" })}
              detail={t("emergency.northAmerica")}
              onPress={() => attempt(() => call("911"))}
            />
            <ListItem
              icon={mdiShareVariant}
              title={t("emergency.share")}
              onPress={() => shareMessage(message())}
            />
            <ListItem
              icon={mdiAccountClockOutline}
              title={t("emergency.plan.title")}
              detail={t("emergency.plan.why")}
              onPress={() => router.push(`/emergency/plan/${id}`)}
            />
          </View>
        </Card>
      </Page>
    </Screen>
  );
}

function PositionCard({ fix }: { fix: TimedFix }): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const isOld = now - fix.time > PRESENT_MS;
  const forms = { decimal: formatPosition(fix), minutes: formatDegreesMinutes(fix) };
  return (
    <Card
      title={t(isOld ? "emergency.lastPosition" : "emergency.position")}
      aside={
        <Text variant="titleSmall">{`${describeAccuracy(fix, words)} · ${describeAge(fix.time, now, words)}`}</Text>
      }
    >
      {(["decimal", "minutes"] as const).map((form) => (
        <View key={form}>
          <Text selectable variant={form === "decimal" ? "headlineMedium" : "headlineSmall"}>
            {forms[form]}
          </Text>
          <Muted small>{t(`emergency.form.${form}`)}</Muted>
        </View>
      ))}
      {isOld && <Notice text={t("emergency.old")} />}
      {!isOld && (fix.accuracyM ?? 0) > ROUGH_M && <Notice text={t("emergency.rough")} />}
    </Card>
  );
}

function InCanyon({ marked, escapes, behind }: Whereabouts): ReactElement {
  const { t, dates } = useWords();
  return (
    <>
      {marked ? (
        <View>
          <Text variant="titleLarge">{marked.text}</Text>
          <Muted>{t("emergency.markedAt", { time: dates.moment(marked.time) })}</Muted>
        </View>
      ) : (
        <Muted>{t("emergency.unmarked")}</Muted>
      )}
      {escapes.length === 0 && <Notice tone="neutral" icon={mdiExitRun} text={t("navigate.escape.none")} />}
      {[...escapes, ...(behind ? [behind] : [])].map((exit) => (
        <Notice
          key={exit.where}
          tone={exit === behind && !behind.isWithinReach ? "neutral" : "good"}
          icon={mdiExitRun}
          title={exit.title}
          text={exit.note ? `${exit.where}\n${exit.note}` : exit.where}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: 140, minHeight: 56, borderRadius: 28 },
});
