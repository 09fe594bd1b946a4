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
import { box, disc, type Ink, icon, type Label, line, type Picture, type Point } from "./marks";
import type { ObstacleWords } from "./words";
import { type Font, splitAfterLines, textWidth, wrap, wrapPhrases } from "./wrap";

/** `tight` is for a narrow column of paper. In `vignettes` each obstacle also has a profile of its own, which its note runs under. */
export type Setting = "roomy" | "tight" | "vignettes";

/** The part of a row that holds words. */
export type Column = { left: number; right: number; fontScale: number; printed: boolean; setting: Setting };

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

/** The size of all words but the title. */
export const CAPTION_SIZE = 13.5;
/** `hang` sets the words in line with the title. Without it they run under the badge. */
const ROOMY = { title: 17, leading: 1.28, badge: 14, hang: 35, padding: 5, gap: 2, corner: 12 };
const TIGHT = { title: 16, leading: 1.17, badge: 9.5, hang: 0, padding: 3, gap: 0, corner: 6 };
/** Above the lip are drawn the anchor and the way from the flight before. */
const HIGHEST_LIP = 27;
/** Running text, or phrases with what joins them. */
type Run = [text: string | string[] | null, style: "title" | "body" | "strong", joint?: string];

const clauses = (text: string): string[] => text.replace(/, /g, ",\n").split("\n");

/** Stacks one obstacle's words down the column, from y = 0. Nothing overlaps because nothing shares a line. */
export function layoutCaption(request: CaptionRequest, column: Column): Caption {
  const { left, right, fontScale, printed, setting } = column;
  const tight = setting !== "roomy";
  const { title: titleSize, leading, badge, hang, padding, gap, corner } = tight ? TIGHT : ROOMY;
  const { obstacle, words, reports, showNote, slotHeight, fall, rockDepth } = request;
  const { shapes, labels }: Picture = { shapes: [], labels: [] };
  const textX = left + hang;
  const titleX = Math.max(textX, left + 2 * badge + 5);
  const iconSize = Math.min(22, 15 * fontScale);
  let y = 2 + 2 * gap;

  // A title grows less than the rest, as phones' own do, or its longest words would not fit a line.
  const fontOf = (style: Run[1]): Font => ({
    size: style === "title" ? titleSize + (fontScale - 1) * 12 : CAPTION_SIZE * fontScale,
    bold: style !== "body",
    printed,
  });
  const lineOf = ({ size }: Font): number => Math.ceil(size * leading);

  /** Returns the middle of the first line. */
  function write([text, style, joint = " · "]: Run, ink: Ink, x = textX, end = right): number {
    if (!text || text.length === 0) return y;
    const font = fontOf(style);
    const lines =
      typeof text === "string" ? wrap(text, end - x, font) : wrapPhrases(text, joint, end - x, font);
    const label: Label = {
      ...font,
      x,
      y,
      width: end - x,
      lines,
      lineHeight: lineOf(font),
      ink,
    };
    labels.push(label);
    y += lines.length * label.lineHeight;
    return label.y + label.lineHeight / 2;
  }

  /** Sets text at the right of the title's line, if the title leaves room. */
  function endTitleWith(text: string): boolean {
    const title = labels.at(-1);
    if (!title) return false;
    const font = fontOf("body");
    const width = textWidth(text, font);
    const fits = textWidth(title.lines.join(" "), title) + 4 + width <= title.width;
    if (fits)
      labels.push({
        ...title,
        ...font,
        x: right - width,
        width,
        lines: [text],
        ink: "muted",
        flushRight: true,
      });
    return fits;
  }

  function flag(run: Run, path: string, ink: Ink): void {
    if (!run[0]?.length) return;
    y += gap;
    const middle = write(run, ink, textX + iconSize + 4);
    shapes.push(icon(path, [textX + iconSize / 2, middle], iconSize, ink));
  }

  function banner(runs: Run[], path: string, fill: Ink, ink: Ink): Point {
    const top = y + 2 + gap;
    y = top + padding;
    const [middle = y] = runs.map((run, index) => {
      if (index > 0) y += gap;
      return write(run, ink, tight && index > 0 ? left + 5 : titleX, right - padding);
    });
    y += padding;
    shapes.push(
      {
        ...box([left, top], right - left, y - top, corner, fill),
        // The last exit is ringed in the colour of the drop that it avoids.
        ...(fill === "escape" || fill === "alarm"
          ? { stroke: "alarm", width: 3 }
          : { stroke: ink, width: 0.75 }),
      },
      icon(path, [left + badge + 3, middle], iconSize + 1.5 * gap, ink),
    );
    y += 1 + gap;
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

  // With no blank to spare between two obstacles, a rule parts them.
  if (tight)
    shapes.push(
      line(
        [
          [setting === "vignettes" ? 0 : left, 1],
          [right, 1],
        ],
        { stroke: "faint", width: 0.5 },
      ),
    );
  else write([words.distance, "body"], "muted");
  const above = obstacle.escapeAt === "above" ? escapeBanner() : null;

  const top = Math.max(y + (above ? 6 : 1), tight ? 0 : 12);
  y = top + 2 * gap;
  const foldedNote = words.note !== null && !showNote;
  const titleY = write(
    [clauses(`${words.number} · ${words.title}`), "title", " "],
    "text",
    titleX,
    right - (foldedNote ? iconSize + 2 : 0),
  );
  if (foldedNote) shapes.push(icon(mdiTextBoxOutline, [right - iconSize / 2, titleY], iconSize, "primary"));
  const whereabouts =
    tight && words.whereabouts && !endTitleWith(words.whereabouts) ? words.whereabouts : null;
  const lipY = Math.max(titleY, HIGHEST_LIP);
  const roped = obstacle.type === "rappel";
  const [fill, ink]: [Ink, Ink] = words.forbidden
    ? ["alarm", "onAlarm"]
    : roped
      ? ["primary", "onPrimary"]
      : ["badge", "primary"];
  const centre: Point = [left + badge, titleY + 1.5 * gap];
  shapes.push(disc(centre, badge, fill), icon(OBSTACLE_ICONS[obstacle.type], centre, badge + 4, ink));
  if (words.forbidden) {
    y = Math.max(y, centre[1] + badge);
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
  write([[...words.details, ...(whereabouts ? [whereabouts] : [])], "body"], "muted");
  flag([words.caution, "body"], mdiEyeOutline, "caution");
  flag([words.hazards, "strong"], mdiAlert, "danger");
  flag([reports, "strong"], mdiCommentTextOutline, "primary");
  if (showNote && words.note) {
    y += 1 + gap;
    const beside =
      rockDepth === null
        ? Number.POSITIVE_INFINITY
        : Math.ceil((lipY + rockDepth - y) / lineOf(fontOf("body")));
    const [first, rest] = splitAfterLines(words.note, beside, right - textX, fontOf("body"));
    write([first, "body"], "text");
    // One last line stays in step with the others.
    write([rest, "body"], "text", first && textWidth(rest, fontOf("body")) <= right - textX ? textX : 0);
  }
  y = Math.max(y, centre[1] + badge) + slotHeight + 2 + gap;
  const card = { top, bottom: y };

  if (obstacle.escapeAt === "below" && words.escape) y = Math.max(y, lipY + fall - 22);
  const escapeAt = above ?? escapeBanner();
  return { shapes, labels, lipY, leaderY: tight ? null : centre[1], card, escapeAt, bottom: y + 1 };
}
