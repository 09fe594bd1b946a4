import type { TopoOptions, TopoRow } from "../topo/layout";
import { CAPTION_SIZE } from "../topo/pen";
import { type Galley, type Pages, paginate } from "./columns";
import { columnWidth, SMALLEST_TYPE } from "./paper";
import type { Part } from "./parts";

/** `type` is the size of the topo's words, in pixels. The profile's width and scale shrink with them. */
type Density = NonNullable<TopoOptions["print"]> & { columns: number; type: number };

/** From a poster to the floor of legibility. No obstacle's own profile is wider than 68. */
// biome-ignore format: a table
const DENSITIES: Density[] = [
  { columns: 1, type: 18, profileWidth: 220, perMetre: 6, setting: "roomy" },
  { columns: 1, type: 14, profileWidth: 290, perMetre: 6, setting: "roomy" },
  { columns: 2, type: 13, profileWidth: 132, perMetre: 6, setting: "roomy" },
  { columns: 2, type: 11.5, profileWidth: 150, perMetre: 5, setting: "roomy" },
  { columns: 2, type: 11.5, profileWidth: 150, perMetre: 4, setting: "tight" },
  { columns: 2, type: 10.7, profileWidth: 150, perMetre: 3.5, setting: "tight" },
  { columns: 2, type: 10, profileWidth: 150, perMetre: 3, setting: "tight" },
  { columns: 2, type: SMALLEST_TYPE, profileWidth: 150, perMetre: 2.5, setting: "tight" },
  { columns: 2, type: SMALLEST_TYPE, profileWidth: 120, perMetre: 2.5, setting: "tight" },
  { columns: 3, type: SMALLEST_TYPE, profileWidth: 108, perMetre: 3, setting: "tight" },
  { columns: 3, type: SMALLEST_TYPE, profileWidth: 70, perMetre: 2, setting: "vignettes" },
  { columns: 3, type: SMALLEST_TYPE, profileWidth: 68, perMetre: 1.3, setting: "vignettes" },
];
const TEXT_SIZES = [12, 11.3, 10.7, 10, SMALLEST_TYPE];
/** Type need not shrink below this to leave the back blank. */
const COMFORTABLE_TYPE = 11.3;
/** Once the layout is chosen, drops grow into the room that is left. */
const STRETCHES = [2.5, 2, 1.6, 1.3, 1.15];

type Drawing = Galley<TopoRow> & { density: Density; stretch: number; width: number };
type Text = Part & { size: number };
export type Plan = Pages<TopoRow> & { drawing: Drawing; text: Text; legendFirst: boolean };

export type Matter = {
  /** All that comes before the topo, with running text of this size. */
  textAt(size: number): Part;
  rowsAt(options: Pick<TopoOptions, "width" | "print">): TopoRow[];
  frame: number;
  legendHeight: number;
};

/** What a layout is chosen by, the weightiest first. Less is better. */
function costsOf({ sides, blocks, drawing: { density }, text }: Plan): number[] {
  const smallest = Math.min(density.type, text.size);
  const sheets = Math.ceil(sides / 2);
  const isSplit = blocks.length > 1;
  const isOneSide = sides === 1 && smallest >= COMFORTABLE_TYPE;
  return [sheets, Number(isSplit), Number(!isOneSide), -smallest, DENSITIES.indexOf(density), -text.size];
}

function compare(a: Plan, b: Plan): number {
  const others = costsOf(b);
  return (
    costsOf(a)
      .map((cost, index) => cost - (others[index] ?? 0))
      .find(Boolean) ?? 0
  );
}

/** The most generous layout of those that take the least paper. */
export function fitSheet({ textAt, rowsAt, frame, legendHeight }: Matter): Plan {
  function draw(density: Density, stretch = 1, heads?: number[]): Drawing {
    const zoom = density.type / CAPTION_SIZE;
    const width = Math.floor(columnWidth(density.columns) / zoom);
    const rows = rowsAt({ width, print: { ...density, perMetre: density.perMetre * stretch, heads } });
    return { density, stretch, columns: density.columns, zoom, frame, width, rows };
  }

  /** The legend goes under the topo, where it is needed, unless it would take a side of its own. */
  function plan(drawing: Drawing, text: Text): Plan {
    const pages = paginate(drawing, text.height);
    const legendFirst = pages.spare < legendHeight;
    return {
      ...(legendFirst ? paginate(drawing, text.height, legendHeight) : pages),
      drawing,
      text,
      legendFirst,
    };
  }

  const texts = TEXT_SIZES.map((size) => ({ ...textAt(size), size }));
  const best = DENSITIES.map((density) => draw(density))
    .flatMap((drawing) => texts.map((text) => plan(drawing, text)))
    .filter(({ spare }) => spare >= 0)
    .reduce((chosen, next) => (compare(next, chosen) < 0 ? next : chosen));
  const { density } = best.drawing;
  const costsNothing = (taller: Plan): boolean =>
    taller.spare >= 0 &&
    taller.sides === best.sides &&
    taller.legendFirst === best.legendFirst &&
    compare(taller, best) <= 0;
  const { blocks, drawing } =
    STRETCHES.map((stretch) => plan(draw(density, stretch), best.text)).find(costsNothing) ?? best;

  // Now that the columns are known, the profile starts afresh at the head of each.
  const heads = blocks.flat().flatMap(([head]) => (head ? drawing.rows.indexOf(head) : []));
  return plan(draw(density, drawing.stretch, heads), best.text);
}
