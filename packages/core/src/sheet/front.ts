import { encode } from "html-entities";
import { type Canyon, PLACES } from "../canyon/schema";
import { formatPosition } from "../geo/position";
import type { Translate } from "../messages/translate";
import { LEGEND_SAMPLE, topoLegend } from "../topo/legend";
import { wrap } from "../topo/wrap";
import { descriptionHtml } from "./markdown";
import { LINE_HEIGHT, PAGE } from "./paper";
import { stackSvg } from "./svg";

/** What the app already says of the canyon on screen, so that paper and screen cannot disagree. */
export type SheetFacts = {
  /** "v4 a3 III". */
  grade: string;
  figures: { name: string; value: string; detail?: string }[];
  /** The rope in a few words, repeated above the topo. */
  rope: string;
  warnings: string[];
  facts: string[];
  /** Author, version, and the dates of the last edit and of printing. */
  edition: string;
  safety: string;
};

/** HTML, with a height that it will not exceed. */
export type Part = { html: string; height: number };
export type LongNote = { number: number; text: string };

export const EMERGENCY_NUMBER = "112";
const HALF = (PAGE.width - 14) / 2;
const HEADING = 26;

const sum = (heights: readonly number[]): number => heights.reduce((total, height) => total + height, 0);
const heightOf = (text: string, width: number, size: number, bold = false): number =>
  wrap(text, width, { size, bold }).length * size * LINE_HEIGHT;
const join = (parts: readonly Part[]): Part => ({
  html: parts.map(({ html }) => html).join(""),
  height: sum(parts.map(({ height }) => height)),
});
const section = (title: string, { html, height }: Part): Part =>
  html ? { html: `<h2>${encode(title)}</h2>${html}`, height: HEADING + height } : { html, height: 0 };

/** Everything but the drawing, with running text at `size`. */
export function front(
  canyon: Canyon,
  facts: SheetFacts,
  notes: LongNote[],
  size: number,
  t: Translate,
): Part {
  const warnings = facts.warnings.map((text) => ({
    html: `<p class="warning">${encode(text)}</p>`,
    height: heightOf(text, PAGE.width - 28, 11, true) + 14,
  }));
  const known = section(t("sheet.facts"), factList(facts.facts, size));
  const places = section(t("sheet.coordinates"), placeList(canyon, size, t));
  const noteList = notes.map(({ number, text }) => `<b>${number}.</b> ${encode(text)}`).join("<br>");
  const body = join([
    {
      html: `<div class="pair"><div>${known.html}</div><div>${places.html}</div></div>`,
      height: Math.max(known.height, places.height),
    },
    section(t("sheet.description"), prose(descriptionHtml(canyon.descriptionMd), canyon.descriptionMd, size)),
    section(t("sheet.notes"), prose(noteList, notes.map(({ text }) => `000. ${text}`).join("\n"), size)),
  ]);
  return join([
    header(canyon, facts, t),
    figureRow(facts),
    ...warnings,
    { ...body, html: `<div style="font-size:${size}px">${body.html}</div>` },
    section(t("topo.legend.title"), legend(t)),
  ]);
}

function header({ name, region }: Canyon, { grade, edition }: SheetFacts, t: Translate): Part {
  const lines = [region, edition].filter((text) => text !== null);
  const width = PAGE.width - 310;
  return {
    html: `<header><div><h1>${encode(name)}</h1>${lines.map((text) => `<p>${encode(text)}</p>`).join("")}</div>
<div class="box">${t("sheet.grade")}<b>${encode(grade)}</b></div>
<div class="box"><b>${t("sheet.emergency")} ${EMERGENCY_NUMBER}</b>${t("sheet.emergencyElsewhere")}</div></header>`,
    height: heightOf(name, width, 24, true) + sum(lines.map((text) => heightOf(text, width, 12))),
  };
}

function figureRow({ figures }: SheetFacts): Part {
  const cells = figures.map(
    ({ name, value, detail }) => `<div>${encode(name)}<b>${encode(value)}</b>${encode(detail)}</div>`,
  );
  return { html: `<div class="figures">${cells.join("")}</div>`, height: 90 };
}

function factList(facts: readonly string[], size: number): Part {
  return {
    html: `<ul>${facts.map((fact) => `<li>${encode(fact).replace(/\n/g, "<br>")}</li>`).join("")}</ul>`,
    height: sum(facts.map((fact) => heightOf(fact, HALF - 14, size))),
  };
}

function placeList(canyon: Canyon, size: number, t: Translate): Part {
  const places = [
    ...PLACES.map((place) => ({ name: t(`canyon.place.${place}`), position: canyon[place] })),
    ...canyon.pois.map(({ kind, name, position }) => ({
      name: [t(`canyon.poi.${kind}`), name].filter(Boolean).join(" · "),
      position,
    })),
  ];
  return join(
    places.map(({ name, position }) => ({
      html: `<p class="place">${encode(name)}<b>${position ? formatPosition(position) : t("sheet.unknown")}</b></p>`,
      height: heightOf(name, HALF - 12 * size, size),
    })),
  );
}

/** Two columns. The source's blank lines stand for the margins between paragraphs. */
function prose(html: string, source: string, size: number): Part {
  const height = heightOf(source, HALF - 2 * size, size) / 2 + 3 * size;
  return { html: html && `<div class="prose">${html}</div>`, height };
}

function legend(t: Translate): Part {
  const { width, height } = LEGEND_SAMPLE;
  const entries = topoLegend(t).map(
    (entry) => `<span>${stackSvg([{ draw: () => entry, height }], width, 0.7)}${encode(entry.text)}</span>`,
  );
  return {
    html: `<div class="legend">${entries.join("")}</div>`,
    height: Math.ceil(entries.length / 6) * 18,
  };
}
