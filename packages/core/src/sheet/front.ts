import { encode } from "html-entities";
import { type Canyon, PLACES } from "../canyon/schema";
import { formatPosition } from "../geo/position";
import type { Translate } from "../messages/translate";
import { LEGEND_SAMPLE, profileLegend } from "../topo/legend";
import { textWidth } from "../topo/wrap";
import { descriptionHtml } from "./markdown";
import { columnWidth, LEGEND, PAGE } from "./paper";
import {
  columnsFor,
  heightOf,
  inColumns,
  join,
  keepTogether,
  measureFor,
  type Part,
  prose,
  section,
  sum,
} from "./parts";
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

export type LongNote = { number: number; text: string };

export const EMERGENCY_NUMBER = "112";
/** More places than this would leave a hole beside them, so they take the whole width. */
const MOST_PLACES_IN_A_COLUMN = 8;

/** Everything but the drawing and its legend, with running text at `size`. */
export function front(
  canyon: Canyon,
  facts: SheetFacts,
  notes: LongNote[],
  size: number,
  t: Translate,
): Part {
  const description = keepTogether(canyon.descriptionMd);
  const noteList = notes
    .map(({ number, text }) => `<b>${number}.</b> ${encode(keepTogether(text))}`)
    .join("<br>");
  const body = join([
    warningList(facts.warnings, Math.max(size, 10.5)),
    factsAndPlaces(canyon, facts.facts, size, t),
    section(t("sheet.description"), prose(descriptionHtml(description), description, size)),
    section(t("sheet.notes"), prose(noteList, notes.map(({ text }) => `000. ${text}`).join("\n"), size)),
  ]);
  return join([
    header(canyon, facts, t),
    figureRow(facts),
    { ...body, html: `<div style="font-size:${size}px">${body.html}</div>` },
  ]);
}

function header({ name, region }: Canyon, { grade, edition }: SheetFacts, t: Translate): Part {
  const subtitle = [region, edition].filter(Boolean).join(" · ");
  const width = PAGE.width - 270;
  return {
    html: `<header><div><h1>${encode(name)}</h1><p>${encode(subtitle)}</p></div>
<div class="box">${t("sheet.grade")}<b>${encode(grade)}</b></div>
<div class="box"><b>${t("sheet.emergency")} ${EMERGENCY_NUMBER}</b>${t("sheet.emergencyElsewhere")}</div></header>`,
    height: heightOf(name, width, 24, true) + heightOf(subtitle, width, 10.5),
  };
}

function figureRow({ figures }: SheetFacts): Part {
  const cells = figures.map(
    ({ name, value, detail }) => `<div>${encode(name)}<b>${encode(value)}</b>${encode(detail)}</div>`,
  );
  const widths = figures.map(
    ({ value, detail = "" }) =>
      17 + Math.max(textWidth(value, { size: 19, bold: true }), textWidth(detail, { size: 10, bold: false })),
  );
  // Cells that cannot all have their width wrap their figure and their detail.
  return { html: `<div class="figures">${cells.join("")}</div>`, height: sum(widths) > PAGE.width ? 94 : 60 };
}

function warningList(warnings: readonly string[], size: number): Part {
  if (warnings.length === 0) return { html: "", height: 0 };
  const lines = warnings.map((text) => `<p>${encode(text)}</p>`);
  return {
    html: `<div class="warnings" style="font-size:${size}px">${lines.join("")}</div>`,
    height: 10 + sum(warnings.map((text) => 4 + heightOf(text, PAGE.width - 28, size, true))),
  };
}

function factsAndPlaces(canyon: Canyon, facts: readonly string[], size: number, t: Translate): Part {
  const columns = columnsFor(size);
  const isPair = PLACES.length + canyon.pois.length <= MOST_PLACES_IN_A_COLUMN;
  const known = section(
    t("sheet.facts"),
    inColumns(factList(facts, size), isPair ? columns - 1 : columns, size),
  );
  const places = section(
    t("sheet.coordinates"),
    inColumns(placeList(canyon, size, t), isPair ? 1 : columns, size),
  );
  if (!isPair) return join([known, places]);
  return {
    html: `<div class="pair"><div>${known.html}</div><div style="width:${columnWidth(columns)}px">${places.html}</div></div>`,
    height: Math.max(known.height, places.height),
  };
}

function factList(facts: readonly string[], size: number): Part {
  return {
    html: `<ul>${facts.map((fact) => `<li>${encode(fact).replace(/\n/g, "<br>")}</li>`).join("")}</ul>`,
    height: sum(facts.map((fact) => heightOf(fact, measureFor(size) - 1.2 * size, size))),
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
      height: heightOf(name, measureFor(size) - 11 * size, size),
    })),
  );
}

/** The icons of the types are left out: each stands beside its name in the topo. */
export function legend(t: Translate): Part {
  const { width, height } = LEGEND_SAMPLE;
  const entries = profileLegend(t).map(
    (entry) => `<span>${stackSvg([{ draw: () => entry, height }], width, 0.7)}${encode(entry.text)}</span>`,
  );
  return section(
    t("topo.legend.title"),
    {
      html: `<div class="legend">${entries.join("")}</div>`,
      height: Math.ceil(entries.length / LEGEND.columns) * LEGEND.rowHeight,
    },
    t("topo.banks"),
  );
}
