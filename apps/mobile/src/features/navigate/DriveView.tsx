import { bboxAround, type Canyon } from "@canyon-topo/core";
import { nextTurn } from "@canyon-topo/core/navigation";
import { mdiCloudOffOutline, mdiFlagCheckered, mdiFormatListBulleted } from "@mdi/js";
import { type ReactElement, useMemo, useState } from "react";
import { describeFailure } from "@/api/failure";
import { MapView } from "@/features/map/MapView";
import { useWords, type Words } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { Banner, type BannerProps } from "./Banner";
import { bearingBanner } from "./bearingBanner";
import { roundedDistance, stepText } from "./driveGuide";
import { ExternalMapsButton } from "./ExternalMapsButton";
import { useNow } from "./fixAge";
import { GpsStatus } from "./GpsStatus";
import { askForRoute } from "./guidance";
import { type Guidance, useGuidance } from "./guidanceState";
import { goalOf, LEGS, legName } from "./legs";
import { NextLegButton } from "./NextLegButton";
import type { Leg } from "./outing";
import { Figures, type LegViewProps, Panel } from "./Panel";
import { describeDriveTime, GapNotice, RouteSteps, reachesGoal, turnIcon } from "./RouteSteps";

/** The whole route is shown until the car has gone this far, then the map follows it. */
const UNDER_WAY_M = 50;

function bannerOf(canyon: Canyon, leg: Leg, { fix, driving }: Guidance, words: Words): BannerProps {
  const { t } = words;
  if (!fix || !driving || driving.drive.lost) return bearingBanner(canyon, leg, fix, words);
  if (driving.drive.arrived) {
    if (!reachesGoal(driving.road.route)) return bearingBanner(canyon, leg, fix, words);
    const text = t(`canyon.place.${LEGS[leg].goal}`);
    return { tone: "good", icon: mdiFlagCheckered, title: t("navigate.arrived"), text };
  }
  const { step, inM } = nextTurn(driving.road, driving.drive.progress.alongM);
  return {
    size: "large",
    icon: turnIcon(step),
    title: roundedDistance(inM, words),
    text: stepText(step, false, words),
  };
}

export function DriveView({ canyon, outing: { leg }, notices }: LegViewProps): ReactElement {
  const words = useWords();
  const { t, measures } = words;
  const guidance = useGuidance();
  // The last position grows old while no other comes.
  useNow();
  const { fix, driving, routing } = guidance;
  const [showsSteps, setShowsSteps] = useState(false);
  const goal = goalOf(canyon, leg);
  const road = driving?.road;
  const turn = driving && nextTurn(driving.road, driving.drive.progress.alongM);
  const isOnRoute = driving !== null && !driving.drive.lost;
  const isThere = driving?.drive.arrived && reachesGoal(driving.road.route);

  const frame = useMemo(() => (road ? bboxAround(road.points) : null), [road]);
  const [follows, setFollows] = useState(false);
  if (!follows && fix && (driving ? driving.drive.progress.alongM > UNDER_WAY_M : routing.error))
    setFollows(true);
  return (
    <>
      <Banner {...bannerOf(canyon, leg, guidance, words)} />
      {notices}
      {!isOnRoute && <RoutingNotice {...guidance} />}
      {road && <GapNotice band route={road.route} />}
      <MapView canyon={canyon} route={road?.points} frame={frame ?? undefined} fix={fix} follow={follows} />
      <Panel canyon={canyon} leg={leg} aside={<GpsStatus />}>
        {turn && isOnRoute && !driving.drive.arrived && (
          <Row style={{ justifyContent: "space-between" }}>
            <Figures
              figures={[
                { value: measures.distance(turn.remainingM), label: t("navigate.remaining") },
                { value: describeDriveTime(turn.remainingS, words), label: t("navigate.drive.toDrive") },
              ]}
            />
            <Button
              mode="tonal"
              icon={mdiFormatListBulleted}
              label={t("navigate.drive.steps")}
              onPress={() => setShowsSteps(true)}
            />
          </Row>
        )}
        {(driving ? driving.drive.arrived : Boolean(routing.error)) && (
          <NextLegButton canyon={canyon} leg={leg} isDue={driving !== null} />
        )}
        {goal && !isThere && (
          <ExternalMapsButton
            goal={goal}
            name={legName(leg, words)}
            mode={!isOnRoute && routing.error ? "filled" : "outlined"}
          />
        )}
      </Panel>
      {showsSteps && road && turn && (
        <Sheet title={t("navigate.drive.steps")} onClose={() => setShowsSteps(false)}>
          <RouteSteps steps={road.route.steps.slice(turn.index > 1 ? turn.index : 0)} />
        </Sheet>
      )}
    </>
  );
}

/** Why there is no route to follow. */
function RoutingNotice({ driving, routing: { busy, error } }: Guidance): ReactElement | null {
  const { t } = useWords();
  if (!error) {
    if (!busy && !driving) return null;
    return <Notice band tone="neutral" text={t(busy ? "navigate.drive.finding" : "navigate.drive.join")} />;
  }
  return (
    <Notice
      band
      icon={mdiCloudOffOutline}
      title={t(driving ? "navigate.drive.offRoute" : "navigate.drive.noRoute")}
      text={describeFailure(error)}
      action={<Button mode="text" label={t("common.retry")} busy={busy} onPress={askForRoute} />}
    />
  );
}
