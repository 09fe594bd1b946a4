import { encode } from "html-entities";
import type { Canyon } from "../canyon/schema";
import type { Language } from "../messages/define";
import type { Translate } from "../messages/translate";
import { layoutTopo } from "../topo/layout";
import { describeObstacles, type ObstacleWords, type Reader } from "../topo/words";
import { fitSheet } from "./fit";
import { EMERGENCY_NUMBER, front, type LongNote, legend, type SheetFacts } from "./front";
import { HEADING, PAGE, SMALLEST_TYPE, STYLE } from "./paper";
import { heightOf } from "./parts";
import { stackSvg } from "./svg";

/** A longer note would fill a narrow column, so it moves to the running text. */
const LONGEST_NOTE_IN_COLUMN = 320;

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

  const key = legend(t);
  const { text, blocks, drawing, legendFirst } = fitSheet({
    textAt: (size) => front(canyon, facts, notes, size, t),
    rowsAt: (options) => layoutTopo(canyon.obstacles, described, { t, ...options }),
    frame:
      HEADING +
      3 +
      heightOf(`${facts.safety} ${facts.edition} ${t("sheet.continued")}`, PAGE.width - 40, SMALLEST_TYPE),
    legendHeight: key.height,
  });

  let first = 1;
  const topo = blocks.map((block, index) => {
    const last = first + block.flat().length - 1;
    const range = blocks.length > 1 ? `· ${t("sheet.range", { first, last, count: described.length })}` : "";
    first = last + 1;
    const continued = index < blocks.length - 1 ? `<b class="continued">${t("sheet.continued")}</b>` : "";
    const columns = block.map((rows) => stackSvg(rows, drawing.width, drawing.zoom));
    return `<section class="topo"><h2><span>${t("sheet.topo")} · ${encode(canyon.name)}</span><span>${range}</span>
<span>${encode(facts.rope)} · ${t("sheet.emergency")} ${EMERGENCY_NUMBER}</span></h2><div class="columns">${columns.join("")}</div>
<footer>${continued}<b>${encode(facts.safety)}</b> ${encode(facts.edition)}</footer></section>`;
  });
  const parts = legendFirst ? [text.html, key.html, ...topo] : [text.html, ...topo, key.html];
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${encode(canyon.name)}</title>
<style>${STYLE}</style></head><body><div class="sheet">${parts.join("")}</div></body></html>`;
}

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
