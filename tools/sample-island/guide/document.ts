import { canyonInputSchema, SEGMENTS, type Segment, type TrackPoint } from "@canyon-topo/core";
import { distancesAlong, item, type Spot, toLatLng } from "../ground";
import { type Field, sample } from "../terrain/field";
import type { Stream } from "../terrain/streams";
import type { Walks } from "../ways/layWays";
import { type CanyonDocument, type Story, sampleId } from "./story";

const NOTICE = "*This canyon does not exist. Sample Island, its map and its reports are invented.*";
const FLAT_M_PER_MIN = 60;
const CLIMB_M_PER_MIN = 6;

/** The descent runs on a little past its last obstacle. */
export function descentLengthM({ guide }: Story): number {
  return guide.obstacles.reduce((sum, { distanceFromPrevM }) => sum + (distanceFromPrevM ?? 150), 70);
}

function walkingMin(line: Spot[], ground: Field): number {
  const heights = line.map((spot) => sample(ground, spot));
  const climb = heights.reduce(
    (sum, height, at) => sum + Math.max(0, height - (heights[at - 1] ?? height)),
    0,
  );
  return 5 * Math.ceil((item(distancesAlong(line), -1) / FLAT_M_PER_MIN + climb / CLIMB_M_PER_MIN) / 5);
}

export function canyonDocument(
  story: Story,
  number: number,
  { reach, walks, ground }: { reach: Stream; walks: Walks; ground: Field },
): CanyonDocument {
  const lines: Record<Segment, Spot[]> = {
    approach: walks.approach,
    descent: reach.line,
    return: walks.return,
  };
  const points = (segment: Segment): TrackPoint[] =>
    lines[segment].map((spot, at) => ({
      ...toLatLng(spot),
      ele: Math.round(segment === "descent" ? item(reach.bedM, at) : sample(ground, spot)),
    }));
  const canyon = canyonInputSchema.parse({
    ...story.guide,
    status: "published",
    descriptionMd: `${NOTICE}\n\n${story.guide.descriptionMd}`,
    obstacles: story.guide.obstacles.map((obstacle, at) => ({ id: `obstacle-${at + 1}`, ...obstacle })),
    approachMin: walkingMin(lines.approach, ground),
    returnMin: walkingMin(lines.return, ground),
    dropM: Math.round(item(reach.bedM, 0) - item(reach.bedM, -1)),
    catchmentKm2: Number(item(reach.catchmentKm2, -1).toFixed(1)),
    departureParking: toLatLng(item(lines.approach, 0)),
    start: toLatLng(item(lines.descent, 0)),
    end: toLatLng(item(lines.descent, -1)),
    arrivalParking: toLatLng(item(lines.return, -1)),
    pois: story.pois.map(({ kind, name, on, share }, at) => ({
      id: `poi-${at + 1}`,
      kind,
      name,
      position: toLatLng(item(lines[on], Math.floor(share * lines[on].length))),
    })),
    tracks: SEGMENTS.map((segment) => ({ segment, points: points(segment) })),
  });
  return { id: sampleId(number), ...canyon };
}
