import { mdiAlert, mdiHelp, mdiWalk } from "@mdi/js";
import type { ObstacleInput } from "../canyon/obstacle";
import type { Caption } from "./captions";
import type { Placement } from "./flights";
import { area, curve, disc, hatch, icon, line, type Picture, type Point, type Shape, shift } from "./marks";
import {
  BED,
  bedBetween,
  drawBasin,
  drawWaterfall,
  FACE,
  faceOf,
  floorOf,
  type Relief,
  SLOPE,
  STREAM,
  UNKNOWN_FACE,
} from "./relief";
import {
  BRANCH,
  bankMark,
  drawAnchor,
  drawBreak,
  drawHandline,
  drawNoEntry,
  drawTurn,
  ROPE,
} from "./symbols";
import { isDrop, isForbidden, type ObstacleWords } from "./words";

/** One obstacle's row of the side view, with y = 0 at the top of the row. */
export type ProfileRow = Placement & {
  obstacle: ObstacleInput;
  words: ObstacleWords;
  relief: Relief;
  caption: Caption;
  bank: string | null;
  /** How a flight's first row is reached. */
  arrival: "start" | "turn" | "longWalk";
  top: number;
  width: number;
  height: number;
  /** Where the rock ends, in the last row of a flight. */
  base: number;
  /** Where the captions begin. */
  captionX: number;
};

/** Rock runs on past the row's edges, so that no seam shows between two rows. */
const BLEED = 2;

export function drawProfile(row: ProfileRow): Picture {
  const { obstacle, relief, caption, ledgeX, bank } = row;
  const lip: Point = [ledgeX + relief.ledge, caption.lipY];
  const foot: Point = [lip[0] + relief.run, lip[1] + relief.fall];
  const rim: Point = [foot[0] + relief.basinWidth, foot[1]];
  const anchor: Point = [lip[0] + (obstacle.fromBelay ? 3 : 0), lip[1] - 10];
  const anchored = obstacle.type === "rappel" || !["unknown", "none"].includes(obstacle.anchor);
  return {
    shapes: [
      ...drawLeader(row, lip, foot, rim),
      ...drawArrival(row),
      ...drawGround(row, lip, foot, rim),
      ...drawEscape(row, lip, rim),
      ...drawWayDown(row, anchor, lip, foot),
      ...(obstacle.handline ? drawHandline([lip[0] - 16, lip[1] - 12], anchor) : []),
      ...(anchored ? drawAnchor(obstacle.anchor, anchor) : []),
      ...drawWarnings(row, lip, foot),
    ],
    labels:
      bank && anchored && isDrop(obstacle.type)
        ? [bankMark(bank, [anchor[0] + (obstacle.type === "jump" ? 15 : 9), anchor[1] - 1])]
        : [],
  };
}

function drawLeader(
  { obstacle, caption: { leaderY }, captionX }: ProfileRow,
  lip: Point,
  foot: Point,
  rim: Point,
): Shape[] {
  const x = isDrop(obstacle.type) ? Math.max(lip[0] + 20, foot[0] + 8) : rim[0] + 8;
  if (leaderY === null || x >= captionX - 12) return [];
  return [
    line(
      [
        [x, leaderY],
        [captionX - 4, leaderY],
      ],
      { stroke: "faint", width: 1.25, dash: "0.1 4" },
    ),
  ];
}

function drawArrival({ first, arrival, width }: ProfileRow): Shape[] {
  if (!first || arrival === "start") return [];
  return arrival === "turn" ? drawTurn(3, width, 4) : drawBreak(0, width, 5.5);
}

function drawGround(row: ProfileRow, lip: Point, foot: Point, rim: Point): Shape[] {
  const { obstacle, relief, first, last, entryX, ledgeX, exitX, width, height, base, top } = row;
  const sheerAbove = obstacle.fromBelay && !first;
  const above: Point[] = first
    ? [[-BLEED, lip[1] - 2], [ledgeX, lip[1]], lip]
    : sheerAbove
      ? [[entryX, -BLEED], [entryX, lip[1]], lip]
      : [...bedBetween([entryX, 0], [ledgeX, lip[1]]), lip];
  const below: Point[] = last
    ? [rim, [width, rim[1] + 1.5]]
    : relief.basin === "belay"
      ? [rim, [exitX, height + BLEED]]
      : bedBetween(rim, [exitX, height]);
  const face = faceOf(obstacle, relief, lip);
  const floor = floorOf(relief, foot);
  const start: Point[] = first
    ? []
    : [
        [-BLEED, -BLEED],
        [entryX, -BLEED],
      ];
  const end: Point[] = last
    ? [
        [width, base - 6],
        [-BLEED, base - 2],
      ]
    : [
        [exitX, height + BLEED],
        [-BLEED, height + BLEED],
      ];
  const rock = [...start, ...above, ...face, ...floor, ...below, ...end];
  const stream = (bed: Point[], isLevel: boolean, isSheer: boolean): Shape[] => [
    line(shift(bed, isSheer ? 4 : 1.2, -1.2), STREAM),
    line(bed, isLevel || isSheer ? BED : SLOPE),
  ];
  return [
    area(rock, "rock"),
    hatch(rock, top),
    ...stream(above, first, sheerAbove),
    ...stream(below, last, relief.basin === "belay"),
    ...drawBasin(relief.basin, floor),
    ...drawWaterfall(obstacle, relief, face),
    ...(isDrop(obstacle.type) ? [line(face, obstacle.heightM === null ? UNKNOWN_FACE : FACE)] : []),
  ];
}

/** The rope, the arc of a jump, or the ripples of a swim. Nothing invites anyone down a forbidden drop. */
function drawWayDown(
  { obstacle, relief, height }: ProfileRow,
  anchor: Point,
  lip: Point,
  foot: Point,
): Shape[] {
  const [x, y] = lip;
  if (isForbidden(obstacle)) return [];
  switch (obstacle.type) {
    case "rappel": {
      const end: Point = [x + 11, relief.basin === "belay" ? height - 2 : foot[1] - 4];
      return [line([...curve(anchor, [x + 7, anchor[1] + 3], [x + 11, y - 4], [x + 11, y + 7]), end], ROPE)];
    }
    case "jump": {
      if (obstacle.hazards.includes("no_jump")) return [];
      const [tipX, tipY] = [x + 13, foot[1] - 4];
      const stroke = { stroke: "text", width: 1.4 } as const;
      return [
        line(curve([x, y - 6], [x + 10, y - 14], [tipX, y - 4], [tipX, tipY]), {
          ...stroke,
          dash: "2.5 3.5",
        }),
        line(
          [
            [tipX - 3, tipY - 4],
            [tipX, tipY],
            [tipX + 3, tipY - 4],
          ],
          stroke,
        ),
      ];
    }
    case "swim": {
      const ripples = Array.from(
        { length: 21 },
        (_, step): Point => [x + 7 + step, y - 6 + 1.5 * Math.sin(step * 0.9)],
      );
      return [line(ripples, { ...STREAM, width: 1.4 })];
    }
    case "walk":
      return [icon(mdiWalk, [x + relief.basinWidth / 2, y - 10], 17, "muted")];
    default:
      return [];
  }
}

function drawWarnings({ obstacle, words, relief }: ProfileRow, lip: Point, foot: Point): Shape[] {
  const middle: Point = [(lip[0] + foot[0]) / 2, (lip[1] + foot[1]) / 2];
  const unknown = isDrop(obstacle.type) && obstacle.heightM === null;
  const hazardAt: Point = [Math.max(lip[0], foot[0]) + (relief.fall > 0 ? 21 : 36), foot[1] - 10];
  return [
    ...(unknown ? [icon(mdiHelp, [middle[0] - 11, middle[1]], 13, "text")] : []),
    ...(words.hazards.length > 0 ? [icon(mdiAlert, hazardAt, 16, "danger")] : []),
    ...(words.forbidden ? drawNoEntry([middle[0] + 4, middle[1]]) : []),
  ];
}

/** The branch leaves the bed before the lip or after the foot. When that is not known, it touches neither. */
function drawEscape(
  { obstacle, caption, first, entryX, ledgeX }: ProfileRow,
  lip: Point,
  rim: Point,
): Shape[] {
  const to = caption.escapeAt;
  if (!to) return [];
  if (obstacle.escapeAt === null) {
    return [
      line([[to[0] - 10, to[1]], to], { ...BRANCH, stroke: "caution" }),
      disc([to[0] - 18, to[1]], 8, "cautionFill"),
      icon(mdiHelp, [to[0] - 18, to[1]], 11, "caution"),
    ];
  }
  const onSlope: Point = [entryX + ((ledgeX - entryX) * to[1]) / lip[1], to[1]];
  const from: Point =
    obstacle.escapeAt === "below" ? rim : first ? [Math.max(4, ledgeX - 8), lip[1] - 1] : onSlope;
  const falling = to[1] > from[1];
  const bend: Point = falling ? [to[0] - 2, from[1] - 8] : [from[0] + 2, to[1] - 2];
  return [line(curve(from, bend, [to[0] - 12, to[1]], to), BRANCH), disc(from, 3, "escape")];
}
