import {
  mdiAlert,
  mdiCommentTextOutline,
  mdiExitRun,
  mdiEyeOutline,
  mdiHandBackRight,
  mdiTextBoxOutline,
} from "@mdi/js";
import type { ObstacleInput } from "../canyon/obstacle";
import { OBSTACLE_ICONS } from "./icons";
import { disc, type Ink, icon, line, type Picture, type Point, type Shape } from "./marks";
import { type Column, createPen, type Pen, type Run } from "./pen";
import type { ObstacleWords } from "./words";

type CaptionRequest = {
  obstacle: ObstacleInput;
  words: ObstacleWords;
  /** "2 reports". */
  reports: string | null;
  showNote: boolean;
  /** Room to leave under the note. */
  slotHeight: number;
  /** From the lip to the foot of the drop. */
  fall: number;
  /** From the lip to where the rock ends, if the note may run on under it. */
  rockDepth: number | null;
};

export type Caption = Picture & {
  /** Where the obstacle begins: level with the title, or just under it. */
  lipY: number;
  /** Where a dotted line leads from the profile to the badge. */
  leaderY: number | null;
  /** What belongs to the obstacle itself, without its distance and its escape. */
  card: { top: number; bottom: number };
  /** Where the escape's branch arrives. */
  escapeAt: Point | null;
  bottom: number;
};

/** Above the lip are drawn the anchor and the way from the flight before. */
const HIGHEST_LIP = 27;

/** Stacks one obstacle's words down the column, from y = 0. */
export function layoutCaption(request: CaptionRequest, column: Column): Caption {
  const { obstacle, words, reports, showNote, slotHeight, fall, rockDepth } = request;
  const pen = createPen(column);
  const { shapes, labels, badge, gap, iconSize } = pen;
  const isRoomy = column.setting === "roomy";

  // Where no line can be spared for the distance, a rule parts two obstacles and the distance follows the title.
  if (isRoomy) pen.write([words.distance, "body"], "muted");
  else shapes.push(rule(column));
  const whereabouts = isRoomy ? null : words.whereabouts;
  const above = obstacle.escapeAt === "above" ? escapeBanner(pen, request) : null;

  const top = Math.max(pen.y + (above ? 6 : 1), isRoomy ? 12 : 0);
  pen.y = top + 2 * gap;
  const { middle, hasAside } = pen.title(`${words.number} · ${words.title}`, whereabouts);
  const lipY = Math.max(middle, HIGHEST_LIP);
  const centre: Point = [column.left + badge, middle + 1.5 * gap];
  const [fill, ink] = badgeInks(request);
  shapes.push(disc(centre, badge, fill), icon(OBSTACLE_ICONS[obstacle.type], centre, badge + 4, ink));
  let gutterEnd = centre[1] + badge;

  if (words.forbidden) {
    pen.y = Math.max(pen.y, gutterEnd);
    const { title, advice } = words.forbidden;
    pen.banner(
      [
        [title, "title"],
        [advice, "strong"],
      ],
      mdiHandBackRight,
      "alarm",
      "onAlarm",
    );
    gutterEnd = pen.y;
  }
  if (words.note && !showNote) {
    shapes.push(icon(mdiTextBoxOutline, [centre[0], gutterEnd + 3 + iconSize / 2], iconSize, "primary"));
    gutterEnd += iconSize + 2;
  }
  pen.write([whereabouts && !hasAside ? [...words.details, whereabouts] : words.details, "body"], "muted");
  pen.flag([words.caution, "body"], mdiEyeOutline, "caution");
  pen.flag([words.hazards, "strong"], mdiAlert, "danger");
  pen.flag([reports, "strong"], mdiCommentTextOutline, "primary");
  if (words.note && showNote) pen.note(words.note, lipY + (rockDepth ?? Number.POSITIVE_INFINITY));
  pen.y = Math.max(pen.y, gutterEnd) + slotHeight + 2 + gap;
  const card = { top, bottom: pen.y };

  if (obstacle.escapeAt === "below" && words.escape) pen.y = Math.max(pen.y, lipY + fall - 22);
  const escapeAt = above ?? escapeBanner(pen, request);
  return { shapes, labels, lipY, leaderY: isRoomy ? centre[1] : null, card, escapeAt, bottom: pen.y + 1 };
}

function rule({ left, right, setting }: Column): Shape {
  const from: Point = [setting === "vignettes" ? 0 : left, 1];
  return line([from, [right, 1]], { stroke: "faint", width: 0.5 });
}

function badgeInks({ obstacle, words }: CaptionRequest): [fill: Ink, icon: Ink] {
  if (words.forbidden) return ["alarm", "onAlarm"];
  return obstacle.type === "rappel" ? ["primary", "onPrimary"] : ["badge", "primary"];
}

function escapeBanner(pen: Pen, { obstacle, words }: CaptionRequest): Point | null {
  if (!words.escape) return null;
  const { title, note, lastExit } = words.escape;
  const runs: Run[] = [
    [lastExit, "strong"],
    [[title], "strong"],
    [note, "body"],
  ];
  const said = runs.filter(([text]) => text);
  if (lastExit) return pen.banner(said, mdiExitRun, "escape", "paper");
  if (obstacle.escapeAt) return pen.banner(said, mdiExitRun, "escapeFill", "escape");
  return pen.banner(said, mdiExitRun, "cautionFill", "caution");
}
