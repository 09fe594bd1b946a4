import { encode } from "html-entities";
import type { TopoRow } from "../topo/layout";
import type { Ink, Label, Shape } from "../topo/marks";

/** Colours that stay apart as greys: words are black or near it, fills are pale, and an alarm is white on dark. */
const INKS: Record<Ink, string> = {
  paper: "#fff",
  text: "#000",
  muted: "#3c3c3c",
  faint: "#666",
  rock: "#f1ebdf",
  strata: "#d8cfbb",
  edge: "#000",
  water: "#62a8e2",
  shallows: "#e6f1fb",
  rope: "#a33400",
  primary: "#06363c",
  onPrimary: "#fff",
  badge: "#e0eeee",
  escape: "#0b431d",
  escapeFill: "#eaf6ee",
  caution: "#3d2300",
  cautionFill: "#fff5e3",
  danger: "#82100a",
  alarm: "#82100a",
  onAlarm: "#fff",
};

function path({ d, fill, stroke, width, dash, transform }: Shape): string {
  const outline = stroke ? ` stroke="${INKS[stroke]}" stroke-width="${width}"` : "";
  const extras = (dash ? ` stroke-dasharray="${dash}"` : "") + (transform ? ` transform="${transform}"` : "");
  return `<path d="${d}" fill="${fill ? INKS[fill] : "none"}"${outline}${extras}/>`;
}

function text({ x, y, width, lines, size, lineHeight, bold, ink, flushRight }: Label): string {
  const font = `font-size="${size}" font-weight="${bold ? 700 : 400}" fill="${INKS[ink]}"`;
  const place = flushRight ? `x="${(x + width).toFixed(1)}" text-anchor="end"` : `x="${x}"`;
  const baseline = (index: number): string => (y + (index + 0.5) * lineHeight + size * 0.35).toFixed(1);
  return lines
    .map((line, index) => `<text ${place} y="${baseline(index)}" ${font}>${encode(line)}</text>`)
    .join("");
}

/** Pictures one under the other, scaled by `zoom`. Shapes are cut to their row as on screen, and words never are. */
export function stackSvg(
  pictures: readonly Pick<TopoRow, "draw" | "height">[],
  width: number,
  zoom: number,
): string {
  let y = 0;
  const rows = pictures.map(({ draw, height }) => {
    const { shapes, labels } = draw();
    y += height;
    // Half a unit of overlap keeps a hairline of paper from showing between two rows.
    const drawn = `<svg width="${width}" height="${height + 0.5}">${shapes.map(path).join("")}</svg>`;
    return `<g transform="translate(0 ${y - height})">${drawn}${labels.map(text).join("")}</g>`;
  });
  const size = `width="${(width * zoom).toFixed(1)}" height="${(y * zoom).toFixed(1)}"`;
  return `<svg ${size} viewBox="0 0 ${width} ${y}" stroke-linecap="round" stroke-linejoin="round">${rows.join("")}</svg>`;
}
