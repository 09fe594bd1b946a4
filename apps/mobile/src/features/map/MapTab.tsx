import type { Canyon } from "@canyon-topo/core";
import { elevationProfile, type ProfilePoint } from "@canyon-topo/core/profile";
import { type ReactElement, useMemo, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Muted } from "@/ui/layout";
import { useTheme } from "@/ui/theme";
import { useIsWide } from "@/ui/useIsWide";
import { Legend } from "./Legend";
import { MapView } from "./MapView";
import { ProfileChart } from "./ProfileChart";
import type { Mark } from "./props";

export function MapTab({ canyon }: { canyon: Canyon }): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const screen = useWindowDimensions();
  const isWide = useIsWide();
  const profile = useMemo(() => elevationProfile(canyon.tracks), [canyon.tracks]);
  const [picked, setPicked] = useState<ProfilePoint | null>(null);
  const marks = useMemo((): Mark[] => (picked ? [{ position: picked, kind: "target" }] : []), [picked]);
  return (
    <>
      <MapView canyon={canyon} marks={marks} onPress={() => setPicked(null)} />
      <ScrollView style={[styles.panel, { backgroundColor: palette.card, borderColor: palette.line }]}>
        <View style={[styles.content, isWide && styles.sideBySide]}>
          <View style={isWide && styles.legend}>
            <Legend tracks={canyon.tracks} profile={profile} />
          </View>
          <View style={isWide && styles.chart}>
            {profile.heights ? (
              <ProfileChart
                {...profile}
                heights={profile.heights}
                height={screen.height < 700 ? 84 : 112}
                picked={picked}
                onPick={setPicked}
              />
            ) : (
              canyon.tracks.length > 0 && <Muted small>{t("map.profile.none")}</Muted>
            )}
          </View>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, maxHeight: "45%", borderTopWidth: 1 },
  content: { paddingHorizontal: 16, paddingVertical: 10, gap: 8 },
  sideBySide: { flexDirection: "row", alignItems: "center", gap: 24 },
  legend: { width: 400 },
  chart: { flex: 1 },
});
