import { type Canyon, SEGMENTS } from "@canyon-topo/core";
import { mdiAccountClockOutline, mdiPlay } from "@mdi/js";
import { router, useLocalSearchParams } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AccessNotice } from "@/features/canyon/access";
import { CopyNotice } from "@/features/canyon/CopyNotice";
import { NoCanyon } from "@/features/canyon/NoCanyon";
import { type CanyonView, useCanyon } from "@/features/canyon/useCanyon";
import { CanyonWarnings } from "@/features/conditions/Warnings";
import { EmergencyButton } from "@/features/emergency/EmergencyButton";
import { DownloadButton } from "@/features/library/DownloadButton";
import { downloads } from "@/features/library/downloads";
import { useWords } from "@/i18n/words";
import { prepareSound } from "@/platform/alarm";
import { toast } from "@/platform/toast";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { ListItem } from "@/ui/ListItem";
import { Card, Muted, Page } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { ExternalMapsButton } from "./ExternalMapsButton";
import { ignoreMute } from "./guidanceState";
import { LegItem } from "./LegItem";
import { LocationNotice } from "./LocationNotice";
import { LEGS, legName } from "./legs";
import { beginOuting, type Leg, navigation, recentOuting } from "./outing";
import { ShuttleItem } from "./ShuttleItem";
import { useLocationAccess } from "./useLocationAccess";

const CAR_PARKS = ["departureParking", "arrivalParking"] as const;

export function StartScreen(): ReactElement {
  const view = useCanyon(useLocalSearchParams<{ id: string }>().id.toLowerCase());
  return view.canyon ? <Choices canyon={view.canyon} view={view} /> : <NoCanyon view={view} />;
}

function Choices({ canyon, view }: { canyon: Canyon; view: CanyonView }): ReactElement {
  const words = useWords();
  const { t } = words;
  const access = useLocationAccess();
  const outing = navigation.use(recentOuting);
  const paused = outing?.canyonId === canyon.id ? outing : null;
  const needsDownload = downloads.use((all) => !all[canyon.id]) && canyon.status === "published";

  const begin = (leg: Leg): void => {
    if (access.permission === "denied" && LEGS[leg].by !== "rope") {
      toast(t("navigate.denied.title"), "error");
      return;
    }
    prepareSound().catch(ignoreMute);
    void attempt(async () => {
      await beginOuting(canyon, leg);
      router.navigate("/navigate");
    });
  };
  return (
    <Screen
      title={t("navigate.title")}
      subtitle={canyon.name}
      footer={
        <>
          <EmergencyButton canyonId={canyon.id} style={styles.action} />
          {paused && (
            <Button
              mode="filled"
              icon={mdiPlay}
              label={t("navigate.start.resume")}
              description={`${t("navigate.start.resume")} · ${legName(paused.leg, words)}`}
              onPress={() => begin(paused.leg)}
              style={styles.action}
            />
          )}
        </>
      }
    >
      <CopyNotice canyon={canyon} view={view} />
      <Page>
        <AccessNotice canyon={canyon} />
        <CanyonWarnings canyon={canyon} />
        <LocationNotice access={access} />
        {CAR_PARKS.some((leg) => canyon[leg]) && (
          <Card title={t("navigate.start.byCar")}>
            <View>
              {CAR_PARKS.map((leg) => (
                <Fragment key={leg}>
                  <LegItem canyon={canyon} leg={leg} onPress={begin} />
                  {canyon[leg] && (
                    <ExternalMapsButton
                      mode="text"
                      goal={canyon[leg]}
                      name={legName(leg, words)}
                      style={styles.under}
                    />
                  )}
                </Fragment>
              ))}
              {canyon.shuttle && canyon.arrivalParking && canyon.departureParking && (
                <ShuttleItem from={canyon.arrivalParking} to={canyon.departureParking} />
              )}
            </View>
          </Card>
        )}
        <Card title={t("navigate.start.onFoot")}>
          <View>
            {SEGMENTS.map((leg) => (
              <LegItem key={leg} canyon={canyon} leg={leg} onPress={begin} />
            ))}
          </View>
        </Card>
        <Card title={t("navigate.start.before")}>
          <ListItem
            icon={mdiAccountClockOutline}
            title={t("emergency.plan.title")}
            detail={t("emergency.plan.why")}
            onPress={() => router.push(`/emergency/plan/${canyon.id}`)}
          />
          {needsDownload && (
            <>
              <Muted>{t("navigate.start.download")}</Muted>
              <DownloadButton canyon={canyon} latestVersion={view.latestVersion} />
            </>
          )}
        </Card>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: 140 },
  under: { alignSelf: "flex-start", marginLeft: 25, marginTop: -4 },
});
