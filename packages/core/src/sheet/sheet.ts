import { encode } from "html-entities";
import type { Canyon } from "../canyon/schema";
import type { Language } from "../messages/define";
import type { Translate } from "../messages/translate";
import { layoutTopo, type TopoRow } from "../topo/layout";
import { describeObstacles, type ObstacleWords, type Reader } from "../topo/words";
import { type Block, paginate } from "./columns";
import { EMERGENCY_NUMBER, front, type LongNote, type SheetFacts } from "./front";
import { COLUMN_WIDTH, STYLE } from "./paper";
import { stackSvg } from "./svg";

/** From roomy to tight: the topo's scale, and the size of running text. The last is 6.5 pt, and the floor. */
const DENSITIES = [
  { zoom: 0.8, textSize: 11 },
  { zoom: 0.74, textSize: 10.5 },
  { zoom: 0.69, textSize: 9.5 },
  { zoom: 0.645, textSize: 8.7 },
];
/** A longer note would fill a narrow column, so it moves to the running text. */
const LONGEST_NOTE_IN_COLUMN = 240;

/** A page of HTML that needs nothing else: no script, font or image. Nothing is left out to make it fit. */
export function sheetHtml(
  canyon: Canyon,
  given: SheetFacts,
  reader: Reader & { language: Language },
): string {
  const { t, language } = reader;
  const { described, notes } = liftLongNotes(describeObstacles(canyon.obstacles, reader), t);
  const forbidden = described.flatMap((words) => words.forbidden?.summary ?? []).join(" ");
  const facts = { ...given, warnings: [...given.warnings, forbidden].filter(Boolean) };

  const { text, blocks, zoom, width } = DENSITIES.map(({ zoom, textSize }) => {
    const text = front(canyon, facts, notes, textSize, t);
    const width = Math.floor(COLUMN_WIDTH / zoom);
    const rows = layoutTopo(canyon.obstacles, described, { t, width, print: true });
    return { text, zoom, width, ...paginate(rows, zoom, text.height) };
  }).reduce((best, tighter) => (paperFor(tighter.sides) < paperFor(best.sides) ? tighter : best));

  let first = 1;
  const topo = blocks.map((block, index) => {
    const last = first + block.flat().length - 1;
    const range = t("sheet.range", { first, last, count: described.length });
    first = last + 1;
    const continued = index < blocks.length - 1 ? ` <b>${t("sheet.continued")}</b>` : "";
    return `<section class="topo"><h2><span>${encode(canyon.name)}</span><span>· ${range}</span>
<span>${encode(facts.rope)} · ${t("sheet.emergency")} ${EMERGENCY_NUMBER}</span></h2>${columns(block, width, zoom)}
<footer><b>${encode(facts.safety)}</b> ${t("topo.banks")}. ${encode(facts.edition)}.${continued}</footer></section>`;
  });
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${encode(canyon.name)}</title>
<style>${STYLE}</style></head><body><div class="sheet">${text.html}${topo.join("")}</div></body></html>`;
}

/** Text shrinks only to save a whole sheet of paper. */
const paperFor = (sides: number): number => Math.ceil(sides / 2);

const columns = (block: Block<TopoRow>, width: number, zoom: number): string =>
  `<div class="columns">${block.map((rows) => stackSvg(rows, width, zoom)).join("")}</div>`;

function liftLongNotes(
  all: ObstacleWords[],
  t: Translate,
): { described: ObstacleWords[]; notes: LongNote[] } {
  const notes: LongNote[] = [];
  const described = all.map((words) => {
    const { number, note, escape: exit } = words;
    const shorten = (text: string | null, lead: string): string | null => {
      const flowed = text?.replace(/\s*\n\s*/g, " / ") ?? null;
      if (flowed === null || flowed.length <= LONGEST_NOTE_IN_COLUMN) return flowed;
      notes.push({ number, text: `${lead}. ${flowed}` });
      return t("sheet.seeNote", { number });
    };
    return {
      ...words,
      note: shorten(note, words.title),
      escape: exit && { ...exit, note: shorten(exit.note, exit.title) },
    };
  });
  return { described, notes };
}
