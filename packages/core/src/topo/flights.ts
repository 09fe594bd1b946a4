/**
 * A profile only moves right, and a screen is narrow. So it is set like text: as many obstacles as fit make one
 * flight, spread over the whole width, and the next flight starts again at the left.
 */
export type Step = {
  /** The width of what cannot stretch: the ledge, the face and the pool. */
  fixed: number;
  /** The height of stream bed above the lip, and below the foot. */
  bedAbove: number;
  bedBelow: number;
  /** A later pitch stays with its fall; a long walk always starts a flight. */
  join: "always" | "never" | "ifItFits";
};

export type Placement = {
  first: boolean;
  last: boolean;
  /** Where the bed enters the row, where the obstacle's own ledge begins, and where the bed leaves. */
  entryX: number;
  ledgeX: number;
  exitX: number;
};

/** Across for down. A steeper bed would pass for a drop, and a wide profile can afford a gentler one. */
const steepestBed = (width: number): number => Math.max(0.24, width / 600);
const MARGIN = 12;

export function placeSteps<Item extends { step: Step }>(
  items: readonly Item[],
  width: number,
): (Item & Placement)[] {
  const placements = flightsOf(
    items.map(({ step }) => step),
    width,
  ).flatMap((flight) => spread(flight, width));
  return placements.map((placement, index) => ({ ...(items[index] as Item), ...placement }));
}

function flightsOf(steps: readonly Step[], width: number): Step[][] {
  const falls: Step[][] = [];
  for (const step of steps) {
    const fall = falls.at(-1);
    if (fall && step.join === "always") fall.push(step);
    else falls.push([step]);
  }
  const flights: Step[][] = [];
  for (const fall of falls) {
    const flight = flights.at(-1);
    const joined = flight && fall[0]?.join !== "never" && measure([...flight, ...fall]);
    if (joined && MARGIN + joined.fixed + joined.bed * steepestBed(width) <= width) flight.push(...fall);
    else flights.push(fall);
  }
  return flights;
}

/** The bed before a flight's first obstacle and after its last is level, and that between pitches is sheer. */
function beds(flight: readonly Step[], index: number): { above: number; below: number } {
  const slopes = (step: Step | undefined): boolean => step !== undefined && step.join !== "always";
  const step = flight[index];
  return {
    above: step && index > 0 && slopes(step) ? step.bedAbove : 0,
    below: step && slopes(flight[index + 1]) ? step.bedBelow : 0,
  };
}

function measure(flight: readonly Step[]): { fixed: number; bed: number } {
  return flight.reduce(
    (sum, { fixed }, index) => {
      const { above, below } = beds(flight, index);
      return { fixed: sum.fixed + fixed, bed: sum.bed + above + below };
    },
    { fixed: 0, bed: 0 },
  );
}

function spread(flight: readonly Step[], width: number): Placement[] {
  const { fixed, bed } = measure(flight);
  const spare = Math.max(0, width - fixed);
  const slope = bed === 0 ? 0 : Math.min(1.6, Math.max(steepestBed(width), (spare - 2 * MARGIN) / bed));
  let x = Math.min(spare, Math.max(MARGIN, (spare - slope * bed) / 2));
  return flight.map((step, index) => {
    const { above, below } = beds(flight, index);
    const entryX = x;
    const ledgeX = entryX + above * slope;
    x = ledgeX + step.fixed + below * slope;
    return { first: index === 0, last: index === flight.length - 1, entryX, ledgeX, exitX: x };
  });
}
