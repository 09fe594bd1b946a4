import type { Canyon } from "@canyon-topo/core";
import { mdiNavigationVariantOutline } from "@mdi/js";
import { router } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { currentWords, useWords } from "@/i18n/words";
import { prepareSound } from "@/platform/alarm";
import { keepAwake } from "@/platform/keepAwake";
import { hasLockedFixes, startLockedFixes, stopLockedFixes } from "@/platform/lockedFixes";
import { toast } from "@/platform/toast";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Empty, Loading } from "@/ui/states";
import { useTheme } from "@/ui/theme";
import { DescentView } from "./DescentView";
import { DriveView } from "./DriveView";
import { guideLeg, legKey } from "./guidance";
import { ignoreMute } from "./guidanceState";
import { LocationNotice } from "./LocationNotice";
import { LEGS, legName } from "./legs";
import { changeOuting, navigation, type Outing, pauseOuting } from "./outing";
import { useLocationAccess } from "./useLocationAccess";
import { useOutingCanyon } from "./useOutingCanyon";
import { WalkView } from "./WalkView";

const VIEWS = { car: DriveView, foot: WalkView, rope: DescentView };

/** The leg under way. Screens opened over it leave it running; going back from it pauses it. */
export function NavigationScreen(): ReactElement {
  const { t } = useWords();
  const outing = navigation.use((state) => state.outing);
  const canyon = useOutingCanyon(outing);
  useEffect(() => {
    void attempt(() => changeOuting({ running: true, touchedAt: Date.now() }));
    return () => {
      // Android also unmounts the screens of an app that is out of sight and still guiding.
      if (AppState.currentState === "background" || !navigation.get().outing) return;
      toast(currentWords().t("navigate.paused"));
      void attempt(pauseOuting);
    };
  }, []);

  if (outing && canyon) return <CurrentLeg outing={outing} canyon={canyon} />;
  if (outing && canyon === undefined) return <Loading />;
  return (
    <Screen title={t("navigate.title")}>
      <Empty
        icon={mdiNavigationVariantOutline}
        title={t("navigate.none.title")}
        body={t("navigate.none.body")}
      >
        <Button mode="filled" label={t("common.notFound.action")} onPress={() => router.navigate("/")} />
      </Empty>
    </Screen>
  );
}

function CurrentLeg({ outing, canyon }: { outing: Outing; canyon: Canyon }): ReactElement {
  const words = useWords();
  const { palette } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const access = useLocationAccess();
  const staysAwake = navigation.use((state) => state.keepAwake);
  const [lockedFailed, setLockedFailed] = useState(false);
  const { by } = LEGS[outing.leg];
  const guided = outing.running && access.permission === "granted" ? legKey(outing) : null;
  const name = legName(outing.leg, words);

  useEffect(() => (staysAwake ? keepAwake() : undefined), [staysAwake]);
  useEffect(() => (guided ? guideLeg() : undefined), [guided]);
  useEffect(() => {
    if (!guided) return;
    prepareSound().catch(ignoreMute);
    const change = by === "rope" ? stopLockedFixes() : startLockedFixes({ title: canyon.name, body: name });
    change.then(
      () => setLockedFailed(false),
      () => setLockedFailed(true),
    );
  }, [guided, by, canyon.name, name]);

  const stopsWhenLocked = lockedFailed || (!hasLockedFixes && !staysAwake);
  const notices = by !== "rope" && (
    <>
      <LocationNotice band access={access} />
      {stopsWhenLocked && <Notice band text={words.t("navigate.stopsWhenLocked")} />}
    </>
  );
  const LegView = VIEWS[by];
  return (
    <View
      role="main"
      style={[styles.screen, { backgroundColor: palette.background, paddingLeft: left, paddingRight: right }]}
    >
      <LegView key={outing.leg} canyon={canyon} outing={outing} notices={notices} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
