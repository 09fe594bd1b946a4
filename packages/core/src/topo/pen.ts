import { box, type Ink, icon, type Picture, type Point } from "./marks";
import { type Font, splitAfterLines, textWidth, wrap, wrapPhrases } from "./wrap";

/**
 * `tight` is for a narrow column of paper. In `vignettes` each obstacle also has a small profile of its own, and its
 * note runs on under it.
 */
export type Setting = "roomy" | "tight" | "vignettes";
/** The part of a row that holds words. */
export type Column = { left: number; right: number; fontScale: number; printed: boolean; setting: Setting };

type Style = "title" | "body" | "strong";
/** Running text, or phrases that are each kept whole. */
export type Run = [text: string | string[] | null, style: Style];

/** The size of all words but the title. */
export const CAPTION_SIZE = 13.5;
/** `badge` is a radius. `hang` sets the words in line with the title: without it they run under the badge. */
const ROOMY = { title: 17, leading: 1.28, badge: 14, hang: 35, padding: 5, gap: 2, corner: 12 };
const TIGHT: typeof ROOMY = { title: 16, leading: 1.17, badge: 9.5, hang: 0, padding: 3, gap: 0, corner: 6 };

/** Writes down a column. `y` is where the next line goes, so nothing that it writes can overlap. */
export type Pen = Picture & {
  y: number;
  badge: number;
  gap: number;
  iconSize: number;
  /** Returns the middle of its first line, and whether there was room at its right for `aside`. */
  title(text: string, aside: string | null): { middle: number; hasAside: boolean };
  write(run: Run, ink: Ink): void;
  /** A note, which takes the row's whole width from `wideFrom` down. */
  note(text: string, wideFrom: number): void;
  flag(run: Run, path: string, ink: Ink): void;
  /** Returns where a branch can join it. */
  banner(runs: Run[], path: string, fill: Ink, ink: Ink): Point;
};

export function createPen({ left, right, fontScale, printed, setting }: Column): Pen {
  const {
    title: titleSize,
    leading,
    badge,
    hang,
    padding,
    gap,
    corner,
  } = setting === "roomy" ? ROOMY : TIGHT;
  const textX = left + hang;
  const titleX = Math.max(textX, left + 2 * badge + 5);
  const iconSize = Math.min(22, 15 * fontScale);
  // A title grows less than the rest, as phones' own do, or its longest words would not fit a line.
  const fontOf = (style: Style): Font => ({
    size: style === "title" ? titleSize + (fontScale - 1) * 12 : CAPTION_SIZE * fontScale,
    bold: style !== "body",
    printed,
  });
  const lineOf = ({ size }: Font): number => Math.ceil(size * leading);
  const body = fontOf("body");

  /** Returns the middle of the first line. */
  function set([text, style]: Run, ink: Ink, x = textX, end = right): number {
    const { y } = pen;
    if (!text?.length) return y;
    const [font, width] = [fontOf(style), end - x];
    const lines = typeof text === "string" ? wrap(text, width, font) : wrapPhrases(text, width, font);
    const lineHeight = lineOf(font);
    pen.labels.push({ ...font, x, y, width, lines, lineHeight, ink });
    pen.y += lines.length * lineHeight;
    return y + lineHeight / 2;
  }

  const pen: Pen = {
    shapes: [],
    labels: [],
    y: 2 + 2 * gap,
    badge,
    gap,
    iconSize,
    write: set,
    title(text, aside) {
      const { y } = pen;
      const middle = set([[text], "title"], "text", titleX);
      const width = textWidth(aside ?? "", body);
      const x = right - width;
      if (!aside || titleX + textWidth(text, fontOf("title")) + 4 > x) return { middle, hasAside: false };
      pen.labels.push({
        ...body,
        x,
        y,
        width,
        lines: [aside],
        lineHeight: pen.y - y,
        ink: "muted",
        flushRight: true,
      });
      return { middle, hasAside: true };
    },
    note(text, wideFrom) {
      pen.y += 1 + gap;
      const narrowLines = Math.ceil((wideFrom - pen.y) / lineOf(body));
      const [first, rest] = splitAfterLines(text, narrowLines, right - textX, body);
      set([first, "body"], "text");
      // One last line stays in step with the others.
      set([rest, "body"], "text", first && textWidth(rest, body) <= right - textX ? textX : 0);
    },
    flag(run, path, ink) {
      if (!run[0]?.length) return;
      pen.y += gap;
      const middle = set(run, ink, textX + iconSize + 4);
      pen.shapes.push(icon(path, [textX + iconSize / 2, middle], iconSize, ink));
    },
    banner(runs, path, fill, ink) {
      const top = pen.y + 2 + gap;
      pen.y = top + padding;
      const [middle = top] = runs.map((run, index) => {
        if (index > 0) pen.y += gap;
        return set(run, ink, index > 0 ? Math.max(textX, left + 5) : titleX, right - padding);
      });
      pen.y += padding;
      // The last exit is ringed in the colour of the drop that it avoids.
      const isGrave = fill === "escape" || fill === "alarm";
      pen.shapes.push(
        {
          ...box([left, top], right - left, pen.y - top, corner, fill),
          stroke: isGrave ? "alarm" : ink,
          width: isGrave ? 3 : 0.75,
        },
        icon(path, [left + badge + 3, middle], iconSize + 1.5 * gap, ink),
      );
      pen.y += 1 + gap;
      return [left, middle];
    },
  };
  return pen;
}
