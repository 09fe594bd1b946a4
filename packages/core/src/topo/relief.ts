import type { ObstacleInput } from "../canyon/obstacle";
import { area, curve, disc, line, type Point, type Shape, type Stroke, shift } from "./marks";
import { endsInPool, isDrop } from "./words";

export type Basin = "deep" | "shallow" | "unknown" | "boulders" | "flat" | "belay";

/** The size of one obstacle's own part of the profile. */
export type Relief = {
  /** The level ground before the lip. */
  ledge: number;
  /** From the lip to the foot, across and down. */
  run: number;
  fall: number;
  basin: Basin;
  basinWidth: number;
  depth: number;
};

/** Lower than this, a drop's shape could not be told. */
const LOWEST_FALL = 12;
const UNKNOWN_FALL = 40;
const BELAY_LEDGE = 9;
const DEPTHS: Record<Basin, number> = { deep: 14, shallow: 6, unknown: 10, boulders: 0, flat: 0, belay: 0 };

export const FACE: Stroke = { stroke: "edge", width: 2.75 };
export const UNKNOWN_FACE: Stroke = { ...FACE, dash: "1 5.5" };
export const BED: Stroke = { stroke: "edge", width: 1.1 };
/** The slope between two obstacles is pale, so that the eye takes only the dark lines for drops. */
export const SLOPE: Stroke = { stroke: "faint", width: 0.9 };
export const STREAM: Stroke = { stroke: "water", width: 1.75 };
const WATERFALL: Stroke = { stroke: "water", width: 3.25 };

export function reliefOf(obstacle: ObstacleInput, next: ObstacleInput | undefined, perMetre: number): Relief {
  const { type, heightM, handline, fromBelay } = obstacle;
  const drawn = heightM === null ? UNKNOWN_FALL : Math.max(LOWEST_FALL, heightM * perMetre);
  const fall = isDrop(type) ? drawn : 0;
  const basin = next?.fromBelay ? "belay" : basinOf(obstacle);
  // A middle pitch overhangs by as much as its belay juts out, so that any number of them fit.
  const [beforeLip, overhang] = fromBelay ? [BELAY_LEDGE, -BELAY_LEDGE] : [12, 0];
  if (basin === "belay") return { ledge: beforeLip, run: overhang, fall, basin, basinWidth: 0, depth: 0 };
  const slope = Math.min(22, 8 + fall * 0.3);
  const run = { rappel: 2, jump: -3, slide: slope, downclimb: slope, swim: 0, walk: 0 }[type];
  const basinWidth = isDrop(type) ? (DEPTHS[basin] > 0 ? 24 : 17) : 34;
  const ledge = fromBelay ? BELAY_LEDGE : handline ? 18 : isDrop(type) ? 8 : 2;
  return { ledge, run, fall, basin, basinWidth, depth: DEPTHS[basin] };
}

/** No pool is drawn that the author did not record, except as an outline where someone might land in it. */
function basinOf(obstacle: ObstacleInput): Basin {
  const { type, pool } = obstacle;
  if (pool !== null) return pool === "none" ? "boulders" : pool;
  if (type === "swim") return "deep";
  return endsInPool(obstacle) ? "unknown" : "flat";
}

/** The rock from the lip to the foot. */
export function faceOf({ type }: ObstacleInput, { run, fall }: Relief, lip: Point): Point[] {
  const [x, y] = lip;
  const foot: Point = [x + run, y + fall];
  if (type === "slide") return curve(lip, [x + run * 0.7, y], [x + run * 0.2, y + fall], foot);
  if (type === "jump") return curve(lip, [x - 7, y + Math.min(10, fall / 2)], [x - 5, y + fall * 0.7], foot);
  if (type !== "downclimb") return [lip, foot];
  const steps = Math.min(5, Math.max(2, Math.round(fall / 8)));
  const treads = Array.from({ length: steps }, (_, step): Point[] => [
    [x + (run * step) / steps, y + (fall * (step + 1)) / steps],
    [x + (run * (step + 1)) / steps, y + (fall * (step + 1)) / steps],
  ]);
  return [lip, ...treads.flat()];
}

/** The rock from the foot to where the stream flows on. */
export function floorOf({ basinWidth, depth }: Pick<Relief, "basinWidth" | "depth">, foot: Point): Point[] {
  const [x, y] = foot;
  const bottom = y + depth * 1.33;
  return curve(foot, [x, bottom], [x + basinWidth, bottom], [x + basinWidth, y]);
}

export function drawBasin(basin: Basin, floor: Point[]): Shape[] {
  const [x, y] = floor[0] ?? [0, 0];
  if (basin === "deep" || basin === "shallow") return [area(shift(floor, 0, -1), "water"), line(floor, BED)];
  if (basin === "unknown") return [area(floor, "shallows"), line(floor, { ...BED, dash: "2 3" })];
  const bed = [line(shift(floor, 0, -1.5), STREAM), line(floor, BED)];
  if (basin !== "boulders") return bed;
  const boulder = (dx: number, radius: number): Shape => ({
    ...disc([x + dx, y - radius], radius, "strata"),
    ...BED,
  });
  return [...bed, boulder(7, 3.5), boulder(13.5, 2.5)];
}

/** The water on its way down: hugging a slide or steps, in free fall elsewhere. */
export function drawWaterfall({ type }: ObstacleInput, { run, fall, basin }: Relief, face: Point[]): Shape[] {
  const [x, y] = face[0] ?? [0, 0];
  if (!isDrop(type)) return [];
  if (type === "slide") return [line(shift(face, 2.2, -2), { ...WATERFALL, width: 4 })];
  if (type === "downclimb") return [line(shift(face, 2, -2), STREAM)];
  const out = (basin === "belay" ? run : Math.max(run, 0)) + 4;
  const lipCurl = curve([x - 2, y - 2], [x + 3, y - 2], [x + 4, y], [x + 4, y + 8]);
  return [line([...lipCurl, [x + out, y + fall - 1]], WATERFALL)];
}

/** Rubble, so that the way between two obstacles does not look like a slide. Its ends stay on the straight line. */
export function bedBetween(from: Point, to: Point): Point[] {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const length = Math.hypot(dx, dy);
  const stones = Math.max(1, Math.round(length / 13));
  return Array.from({ length: stones * 4 + 1 }, (_, step) => {
    const share = step / (stones * 4);
    const size = Math.floor(step / 4) % 2 ? 1.4 : 2.4;
    const bulge = length < 8 ? 0 : (size * Math.abs(Math.sin((step * Math.PI) / 4))) / length;
    return [from[0] + dx * share + dy * bulge, from[1] + dy * share - dx * bulge];
  });
}
