import { bearingDeg, type Canyon, distanceM } from "@canyon-topo/core";
import { ARRIVAL_M, isWeak, OFF_TRACK_M } from "@canyon-topo/core/navigation";
import { mdiCrosshairsQuestion, mdiFlagCheckered, mdiNavigation, mdiVolumeOff } from "@mdi/js";
import type { ReactElement } from "react";
import { MapView } from "@/features/map/MapView";
import { useWords, type Words } from "@/i18n/words";
import { Notice } from "@/ui/Notice";
import { Banner, type BannerProps } from "./Banner";
import { bearingBanner } from "./bearingBanner";
import { useNow } from "./fixAge";
import { GpsStatus } from "./GpsStatus";
import { type Guidance, useGuidance } from "./guidanceState";
import { goalOf, LEGS, trackOf } from "./legs";
import { NextLegButton } from "./NextLegButton";
import type { Leg } from "./outing";
import { Figures, type LegViewProps, Panel } from "./Panel";
import { describeWayBack } from "./walkGuide";

function bannerOf(canyon: Canyon, leg: Leg, { fix, walking, silenced }: Guidance, words: Words): BannerProps {
  const { t } = words;
  const goal = goalOf(canyon, leg);
  const place = t(`canyon.place.${LEGS[leg].goal}`);
  const arrived = {
    tone: "good",
    icon: mdiFlagCheckered,
    title: t("navigate.arrived"),
    text: place,
  } as const;
  const isWithin = (metres: number): boolean => Boolean(fix && goal && distanceM(fix, goal) <= metres);
  if (!walking)
    return fix && !isWeak(fix, Date.now()) && isWithin(ARRIVAL_M)
      ? arrived
      : bearingBanner(canyon, leg, fix, words);

  const { wayBack, offTrack } = walking.walk;
  // A track may stop short of its goal.
  if (walking.walk.arrived)
    return !goal || isWithin(2 * ARRIVAL_M) ? arrived : bearingBanner(canyon, leg, fix, words);
  const back = wayBack && {
    icon: mdiNavigation,
    bearingDeg: bearingDeg(wayBack.from, wayBack.to.point),
    text: describeWayBack(wayBack, words),
  };
  if (back && offTrack.warning) {
    const onPress = (): void => useGuidance.setState({ silenced: true });
    const action = silenced ? undefined : { icon: mdiVolumeOff, label: t("navigate.walk.silence"), onPress };
    return { ...back, tone: "alarm", title: t("navigate.walk.offTrack"), action };
  }
  if (offTrack.weak) {
    const [title, text] = [t("navigate.gps.weak"), t("navigate.walk.weak")];
    return { tone: "caution", icon: mdiCrosshairsQuestion, title, text };
  }
  if (!back) return bearingBanner(canyon, leg, null, words);
  // While the count runs, the screen must neither warn nor say that all is well.
  if (wayBack.to.offM > OFF_TRACK_M && !walking.walk.leap)
    return { ...back, title: t("navigate.walk.check") };
  return { icon: LEGS[leg].icon, title: t("navigate.walk.follow"), text: canyon.name };
}

export function WalkView({ canyon, outing: { leg }, notices }: LegViewProps): ReactElement {
  const words = useWords();
  const { t, measures } = words;
  const guidance = useGuidance();
  // The last position grows old while no other comes.
  useNow();
  const { fix, walking } = guidance;
  const banner = bannerOf(canyon, leg, guidance, words);
  const hasTrack = trackOf(canyon, leg) !== undefined;
  return (
    <>
      <Banner {...banner} />
      {notices}
      {!hasTrack && <Notice band text={t("navigate.walk.noTrack")} />}
      <MapView canyon={canyon} fix={fix} follow />
      <Panel canyon={canyon} leg={leg} aside={<GpsStatus />}>
        {walking?.walk.wayBack && (
          <Figures
            figures={[
              {
                value: measures.distance(walking.trail.lengthM - walking.walk.progress.alongM),
                label: t("navigate.remaining"),
              },
              { value: describeClimb(walking, words), label: t("navigate.walk.toClimb") },
              { value: measures.distance(walking.walk.wayBack.to.offM), label: t("navigate.walk.fromTrack") },
            ]}
          />
        )}
        {(!walking || walking.walk.arrived) && (
          <NextLegButton canyon={canyon} leg={leg} isDue={walking !== null || banner.tone === "good"} />
        )}
      </Panel>
    </>
  );
}

function describeClimb(
  { trail, walk }: NonNullable<Guidance["walking"]>,
  { measures }: Words,
): string | null {
  const climbM = trail.climbFrom(walk.progress.alongM);
  return climbM === null ? null : `+${measures.height(Math.round(climbM))}`;
}
