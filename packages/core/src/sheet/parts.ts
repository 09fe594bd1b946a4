import { encode } from "html-entities";
import { wrap } from "../topo/wrap";
import { columnWidth, HEADING, LINE_HEIGHT } from "./paper";

/** HTML, with a height that it will not exceed. */
export type Part = { html: string; height: number };

/** Fonts break lines differently. */
const SLACK = 1.02;

export const sum = (heights: readonly number[]): number =>
  heights.reduce((total, height) => total + height, 0);

export const heightOf = (text: string, width: number, size: number, bold = false): number =>
  wrap(text, width, { size, bold, printed: true }).length * size * LINE_HEIGHT;

export const join = (parts: readonly Part[]): Part => ({
  html: parts.map(({ html }) => html).join(""),
  height: sum(parts.map(({ height }) => height)),
});

/** Small type is easier to follow in short lines. */
export const columnsFor = (size: number): number => (size < 11 ? 3 : 2);

export const measureFor = (size: number): number => columnWidth(columnsFor(size));

/** Columns end unevenly, by about a line. */
export const inColumns = ({ html, height }: Part, columns: number, size: number): Part => ({
  html: html && `<div class="flow" style="columns:${columns}">${html}</div>`,
  height: height / columns + (columns > 1 ? size * LINE_HEIGHT : 0),
});

/** Tells the browser what `wrap` knows: a figure keeps its unit, and French punctuation its word. */
export const keepTogether = (text: string): string =>
  text.replace(/(\d) (?=(?:m|ft|km|mi)(?![^\s,.]))|([^\s|>]) (?=[:;!?»](?!\S))/g, "$1$2\u00a0");

export const section = (title: string, { html, height }: Part, aside = ""): Part =>
  html
    ? {
        html: `<h2>${encode(title)}${aside && `<small>${aside}</small>`}</h2>${html}`,
        height: HEADING + height,
      }
    : { html, height: 0 };

/** Measured from its source, where a blank line stands for the margin under a paragraph. */
export function prose(html: string, source: string, size: number): Part {
  const width = measureFor(size);
  const lines = source
    .trim()
    .replace(/^(#.*\n)\s*\n/gm, "$1")
    .split(/\r\n?|\n/);
  const heights = lines.map((line) => {
    if (line.trim() === "") return 0.4 * size;
    if (line.startsWith("#")) return heightOf(line, width, 1.05 * size, true);
    // A table's cells are narrow, and wrap each on its own.
    if (line.includes("|")) return heightOf(line, width / 2, size);
    return heightOf(line, /^\s*([-*+>]|\d+[.)]) /.test(line) ? width - size : width, size);
  });
  return inColumns(
    { html: html && `<div class="prose">${html}</div>`, height: sum(heights) * SLACK },
    columnsFor(size),
    size,
  );
}
