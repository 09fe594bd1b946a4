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
import { box, disc, type Ink, icon, type Label, type Picture, type Point } from "./marks";
import type { ObstacleWords } from "./words";
import { wrap, wrapPhrases } from "./wrap";

/** The part of a row that holds words. */
export type Column = { left: number; right: number; fontScale: number };

export type CaptionRequest = {
  obstacle: ObstacleInput;
  words: ObstacleWords;
  /** "2 reports". */
  reports: string | null;
  showNote: boolean;
  /** Room to leave under the note. */
  slotHeight: number;
  /** From the lip to the foot of the drop. */
  fall: number;
};

export type Caption = Picture & {
  /** Level with the title, and so where the obstacle begins. */
  lipY: number;
  /** What belongs to the obstacle itself, without its distance and its escape. */
  card: { top: number; bottom: number };
  /** Where the escape's branch arrives. */
  escapeAt: Point | null;
  bottom: number;
};

const BADGE_RADIUS = 14;
const PADDING = 5;
const STYLES = {
  title: { size: 17, bold: true },
  body: { size: 13.5, bold: false },
  strong: { size: 13.5, bold: true },
  small: { size: 12.5, bold: false },
};
/** Running text, or phrases with what joins them. */
type Run = [text: string | string[] | null, style: keyof typeof STYLES, joint?: string];

const clauses = (text: string): string[] => text.replace(/, /g, ",\n").split("\n");

/** Stacks one obstacle's words down the column, from y = 0. Nothing overlaps because nothing shares a line. */
export function layoutCaption(request: CaptionRequest, { left, right, fontScale }: Column): Caption {
  const { obstacle, words, reports, showNote, slotHeight, fall } = request;
  const { shapes, labels }: Picture = { shapes: [], labels: [] };
  const textX = left + 2 * BADGE_RADIUS + 7;
  const iconSize = Math.min(22, 15 * fontScale);
  let y = 6;

  /** Returns the middle of the first line. */
  function write([text, style, joint = " · "]: Run, ink: Ink, x = textX, end = right): number {
    if (!text || text.length === 0) return y;
    const { size, bold } = STYLES[style];
    // A title grows less than the rest, as phones' own do, or its longest words would not fit a line.
    const font = { size: size + (fontScale - 1) * (style === "title" ? 12 : size), bold };
    const lines =
      typeof text === "string" ? wrap(text, end - x, font) : wrapPhrases(text, joint, end - x, font);
    const label: Label = {
      ...font,
      x,
      y,
      width: end - x,
      lines,
      lineHeight: Math.ceil(font.size * 1.28),
      ink,
    };
    labels.push(label);
    y += lines.length * label.lineHeight;
    return label.y + label.lineHeight / 2;
  }

  function flag(run: Run, path: string, ink: Ink): void {
    if (!run[0]?.length) return;
    y += 2;
    const middle = write(run, ink, textX + iconSize + 4);
    shapes.push(icon(path, [textX + iconSize / 2, middle], iconSize, ink));
  }

  function banner(runs: Run[], path: string, fill: Ink, ink: Ink): Point {
    const top = y + 4;
    y = top + PADDING;
    const [middle = y] = runs.map((run, index) => {
      if (index > 0) y += 2;
      return write(run, ink, textX, right - PADDING);
    });
    y += PADDING;
    shapes.push(
      {
        ...box([left, top], right - left, y - top, 12, fill),
        // The last exit is ringed in the colour of the drop that it avoids.
        ...(fill === "escape" || fill === "alarm"
          ? { stroke: "alarm", width: 3 }
          : { stroke: ink, width: 0.75 }),
      },
      icon(path, [left + BADGE_RADIUS + 3, middle], iconSize + 3, ink),
    );
    y += 3;
    return [left, middle];
  }

  function escapeBanner(): Point | null {
    if (!words.escape) return null;
    const { title, note, lastExit } = words.escape;
    const runs: Run[] = [
      [lastExit, "strong"],
      [clauses(title), "strong", " "],
      [note, "body"],
    ];
    const said = runs.filter(([text]) => text);
    if (lastExit) return banner(said, mdiExitRun, "escape", "paper");
    if (obstacle.escapeAt) return banner(said, mdiExitRun, "escapeFill", "escape");
    return banner(said, mdiExitRun, "cautionFill", "caution");
  }

  write([words.distance, "small"], "muted");
  const above = obstacle.escapeAt === "above" ? escapeBanner() : null;

  // The anchor is drawn above the lip, and needs room of its own when no distance is written there.
  const top = Math.max(y + (above ? 6 : 1), 12);
  y = top + 4;
  const foldedNote = words.note !== null && !showNote;
  const lipY = write(
    [clauses(`${words.number} · ${words.title}`), "title", " "],
    "text",
    textX,
    right - (foldedNote ? iconSize + 2 : 0),
  );
  if (foldedNote) shapes.push(icon(mdiTextBoxOutline, [right - iconSize / 2, lipY], iconSize, "primary"));
  const roped = obstacle.type === "rappel";
  const [fill, ink]: [Ink, Ink] = words.forbidden
    ? ["alarm", "onAlarm"]
    : roped
      ? ["primary", "onPrimary"]
      : ["badge", "primary"];
  const centre: Point = [left + BADGE_RADIUS, lipY + 3];
  shapes.push(disc(centre, BADGE_RADIUS, fill), icon(OBSTACLE_ICONS[obstacle.type], centre, 18, ink));
  if (words.forbidden) {
    y = Math.max(y, centre[1] + BADGE_RADIUS);
    const { title, advice } = words.forbidden;
    banner(
      [
        [title, "title"],
        [advice, "strong"],
      ],
      mdiHandBackRight,
      "alarm",
      "onAlarm",
    );
  }
  write([words.details, "body"], "muted");
  flag([words.caution, "body"], mdiEyeOutline, "caution");
  flag([words.hazards, "strong"], mdiAlert, "danger");
  flag([reports, "strong"], mdiCommentTextOutline, "primary");
  if (showNote && words.note) {
    y += 3;
    write([words.note, "body"], "text");
  }
  y = Math.max(y, centre[1] + BADGE_RADIUS) + slotHeight + 4;
  const card = { top, bottom: y };

  if (obstacle.escapeAt === "below" && words.escape) y = Math.max(y, lipY + fall - 22);
  const escapeAt = above ?? escapeBanner();
  return { shapes, labels, lipY, card, escapeAt, bottom: y + 1 };
}
