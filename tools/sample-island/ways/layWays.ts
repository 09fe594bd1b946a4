import { item, metresBetween, SHEET, type Spot } from "../ground";
import type { Stream } from "../terrain/streams";
import { type Laid, smoothWays, type Way, type WayTags, withRoundabout } from "./network";
import { PATH, ROAD, type Router, wayCell, waySpot } from "./router";

export type Village = { name: string; spot: Spot };
type OutingPlan = { reach: Stream; shuttle: boolean; roadName: string; pathName: string };
/** Each from its first place to its last: car park to start, and end to car park. */
export type Walks = { approach: Spot[]; return: Spot[] };

/** Each lies on the coast road, at this share of a turn clockwise from the east. */
const VILLAGES = [
  { name: "Port Sample", turn: 3 / 12 },
  { name: "Fable Bay", turn: 7 / 12 },
  { name: "Makebelieve", turn: 10 / 12 },
];
const COAST_STOPS = 12;
const CAR_PARK_FROM_STREAM_M = { departure: 700, arrival: 380 };

/** Where a line from the middle of the island comes down to the coast road's height. */
function coastStop(router: Router, turn: number): number {
  for (let out = SHEET.size / 2 - 4; ; out--) {
    const angle = 2 * Math.PI * turn;
    const cell = wayCell([SHEET.size / 2 + out * Math.cos(angle), SHEET.size / 2 + out * Math.sin(angle)]);
    if (router.heightAt(cell) > 28) return cell;
  }
}

/** One loop, from the first village round to it again. */
function coastRoad(router: Router): number[] {
  const first = item(VILLAGES, 0).turn;
  const cells = [coastStop(router, first)];
  for (let stop = 1; stop <= COAST_STOPS; stop++) {
    const goal = stop === COAST_STOPS ? item(cells, 0) : coastStop(router, first + stop / COAST_STOPS);
    const laid = new Set(cells.slice(1));
    const leg = router.route(
      item(cells, -1),
      ROAD,
      (cell) => cell === goal,
      (cell) => laid.has(cell),
    );
    cells.push(...leg.slice(1));
  }
  return cells;
}

/** Roads grow from each car park to the nearest road, and paths from each canyon to its car parks. */
export function layWays(
  router: Router,
  outings: OutingPlan[],
  summits: Spot[],
): { ways: Way[]; villages: Village[]; walks: Walks[] } {
  const laid: Laid[] = [];
  const roads = new Set<number>();
  function lay(cells: number[], tags: WayTags): number {
    if (tags.highway !== "path") for (const cell of cells) roads.add(cell);
    return cells.length > 1 ? laid.push({ cells, tags }) - 1 : -1;
  }
  const toRoad = (from: number): number[] => router.route(from, ROAD, (cell) => roads.has(cell));
  const gorges = new Set(
    outings.flatMap(({ reach }) => reach.line.map(wayCell)).flatMap((cell) => [cell - 1, cell, cell + 1]),
  );
  const inGorge = (cell: number): boolean => gorges.has(cell);

  lay(coastRoad(router), { highway: "secondary", name: "Coast Road", ref: "S1" });
  const villages = VILLAGES.map(({ name, turn }) => ({ name, spot: waySpot(coastStop(router, turn)) }));
  const square = item(villages, 0).spot;
  const church = wayCell([square[0], square[1] - 20]);
  const highStreet = router.route(
    wayCell(square),
    PATH,
    (cell) => cell === church,
    (cell) => roads.has(cell),
  );
  lay(highStreet, { highway: "residential", name: "High Street" });
  for (const { spot } of villages) {
    for (const turn of [0.1, 0.35, 0.6, 0.85]) {
      const end = wayCell([
        spot[0] + 17 * Math.cos(2 * Math.PI * turn),
        spot[1] + 17 * Math.sin(2 * Math.PI * turn),
      ]);
      if (router.heightAt(end) > 5) lay(toRoad(end), { highway: "residential" });
    }
  }

  /** Lays a road toward a place on the stream, and ends it a walk short of there. */
  function carParkFor(place: number, walkM: number, name?: string): number {
    const road = router.route(place, ROAD, (cell) => roads.has(cell), inGorge);
    const end = road.findIndex(
      (cell) => metresBetween(waySpot(cell), waySpot(place)) >= walkM && router.slopeAt(cell) < 0.55,
    );
    lay(road.slice(end), { highway: "tertiary", name });
    return item(road, end);
  }
  const path = (from: number, to: number, name?: string): number =>
    lay(
      router.route(
        from,
        PATH,
        (cell) => cell === to,
        (cell) => inGorge(cell) || roads.has(cell),
      ),
      { highway: "path", name },
    );

  const walkWays = outings.map(({ reach, shuttle, roadName, pathName }) => {
    const [start, end] = [wayCell(item(reach.line, 0)), wayCell(item(reach.line, -1))];
    const arrival = carParkFor(end, CAR_PARK_FROM_STREAM_M.arrival, shuttle ? undefined : roadName);
    const departure = shuttle ? carParkFor(start, CAR_PARK_FROM_STREAM_M.departure, roadName) : arrival;
    return { approach: path(departure, start, pathName), return: path(end, arrival) };
  });

  for (const summit of summits) {
    const trodden = new Set(laid.flatMap(({ cells }) => cells));
    lay(
      router.route(wayCell(summit), PATH, (cell) => trodden.has(cell), inGorge),
      { highway: "path" },
    );
  }

  const ways = withRoundabout(smoothWays(laid), square);
  const walks = walkWays.map((at) => ({
    approach: item(ways, at.approach).line,
    return: item(ways, at.return).line,
  }));
  return { ways, villages, walks };
}
