import { mdiCancel, mdiHelp, mdiPineTree } from "@mdi/js";
import type { Anchor } from "../canyon/obstacle";
import { curve, disc, icon, type Label, line, type Point, type Shape, type Stroke } from "./marks";
import { textWidth } from "./wrap";

export const ROPE: Stroke = { stroke: "rope", width: 1.75 };
export const BRANCH: Stroke = { stroke: "escape", width: 2.25, dash: "4 4.5" };

export function drawAnchor(anchor: Anchor, [x, y]: Point): Shape[] {
  const bolts = (height: number): Shape[] => [-3.5, 3.5].map((dx) => disc([x + dx, height], 2.9, "text"));
  const links: Point[] = [
    [x - 3.5, y - 5],
    [x, y + 3],
    [x + 3.5, y - 5],
  ];
  switch (anchor) {
    case "bolt":
      return [disc([x, y], 3.2, "text")];
    case "double_bolt":
      return bolts(y);
    case "chain":
      return [line(links, { stroke: "text", width: 1.6 }), ...bolts(y - 5)];
    case "natural":
      return [icon(mdiPineTree, [x, y - 1], 17, "text")];
    case "none":
      return [icon(mdiCancel, [x, y - 1], 12, "danger")];
    case "unknown":
      return [icon(mdiHelp, [x, y - 2], 12, "caution")];
  }
}

/** The bank's initials. They repeat the caption, so they keep their size when text is enlarged. */
export function bankMark(text: string, [x, y]: Point): Label {
  const font = { size: 11.5, bold: true };
  return {
    ...font,
    x,
    y: y - 6.5,
    width: textWidth(text, font),
    lines: [text],
    lineHeight: 12,
    ink: "muted",
  };
}

export function drawHandline(from: Point, to: Point): Shape[] {
  const sag = Math.max(from[1], to[1]) + 5;
  return [line(curve(from, [from[0] + 3, sag], [to[0] - 3, sag], to), ROPE), disc(from, 2.2, "text")];
}

export function drawNoEntry([x, y]: Point): Shape[] {
  return [
    { ...disc([x, y], 10, "alarm"), stroke: "paper", width: 1.5 },
    line(
      [
        [x - 5, y],
        [x + 5, y],
      ],
      { stroke: "onAlarm", width: 3.5 },
    ),
  ];
}

/** Leads the eye from the end of one flight back to the start of the next. */
export function drawTurn(left: number, right: number, y: number): Shape[] {
  const stroke: Stroke = { stroke: "water", width: 1.25 };
  return [
    line(
      [
        [right, y - 1],
        [left + 2, y + 2],
      ],
      { ...stroke, dash: "2 4" },
    ),
    line(
      [
        [left + 6, y - 1.5],
        [left + 1, y + 2],
        [left + 6, y + 5],
      ],
      stroke,
    ),
  ];
}

/** The draughtsman's sign for a length left out. */
export function drawBreak(left: number, right: number, y: number): Shape[] {
  const x = Math.max((left + right) / 2, right - 16);
  const points: Point[] = [
    [left, y],
    [x - 9, y],
    [x - 5, y - 3.5],
    [x, y + 3.5],
    [x + 5, y - 3.5],
    [x + 9, y],
    [right, y],
  ];
  return [line(points, { stroke: "muted", width: 1.5 })];
}
