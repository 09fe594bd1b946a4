import CheapRuler from "cheap-ruler";
import Flatbush from "flatbush";
import type { LatLng } from "../geo/position";
import { stepM } from "../track/length";

/** A place where a line comes closest to a position. A switchback or an out-and-back has several. */
export type Pass = { alongM: number; offM: number; point: LatLng };

/** A track or a road, ready to be followed. A gap between recorded parts counts as a straight line. */
export type Line = {
  lengthM: number;
  /** The nearest pass first, then those less than `marginM` further away. */
  passesNear(position: LatLng, marginM: number): [Pass, ...Pass[]];
};

/** Points closer than this add work to every fix and nothing that a GPS could tell apart. */
const SHORTEST_STEP_M = 2;
const STEPS_PER_BOX = 8;

type Vertex = { x: number; y: number; alongM: number };

const wrapped = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

/** Takes two points or more. */
export function createLine(points: readonly LatLng[]): Line {
  // One plane is good enough to find the closest places. Their distances are measured on the ground.
  const origin = points[points.length >> 1] as LatLng;
  const { kx, ky } = new CheapRuler(Math.min(89, Math.abs(origin.lat)), "meters");
  const xOf = ({ lng }: LatLng): number => wrapped(lng - origin.lng) * kx;
  const yOf = ({ lat }: LatLng): number => (lat - origin.lat) * ky;

  const vertices: Vertex[] = [];
  let lengthM = 0;
  points.forEach((point, at) => {
    lengthM += stepM(points[at - 1] ?? point, point);
    const vertex = { x: xOf(point), y: yOf(point), alongM: lengthM };
    const last = vertices[vertices.length - 1];
    if (
      !last ||
      at === points.length - 1 ||
      Math.hypot(vertex.x - last.x, vertex.y - last.y) >= SHORTEST_STEP_M
    )
      vertices.push(vertex);
  });
  const index = indexOf(vertices);

  return {
    lengthM,
    passesNear(position, marginM) {
      const [x, y] = [xOf(position), yOf(position)];
      const [bound] = closestIn(vertices, index.neighbors(x, y, 1), x, y) as [Closest];
      const boxes = index.neighbors(x, y, Number.POSITIVE_INFINITY, bound.offM + marginM + 1);
      const found = closestIn(vertices, boxes, x, y);
      const reachM = (found[0] as Closest).offM + marginM;
      return found
        .filter(({ offM }) => offM <= reachM)
        .map((closest) => {
          const point = { lat: origin.lat + closest.y / ky, lng: wrapped(origin.lng + closest.x / kx) };
          return { alongM: closest.alongM, offM: stepM(position, point), point };
        }) as [Pass, ...Pass[]];
    },
  };
}

function indexOf(vertices: readonly Vertex[]): Flatbush {
  const index = new Flatbush(Math.ceil((vertices.length - 1) / STEPS_PER_BOX));
  for (let first = 0; first < vertices.length - 1; first += STEPS_PER_BOX) {
    const run = vertices.slice(first, first + STEPS_PER_BOX + 1);
    const [xs, ys] = [run.map(({ x }) => x), run.map(({ y }) => y)];
    index.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  index.finish();
  return index;
}

type Closest = Vertex & { offM: number };

/** The places in some boxes where the distance to (x, y) stops falling, nearest first. */
function closestIn(vertices: readonly Vertex[], boxes: number[], x: number, y: number): Closest[] {
  const found: Closest[] = [];
  boxes.sort((a, b) => a - b);
  // Whether the line was still drawing nearer at the end of the step before.
  let nearing = true;
  boxes.forEach((box, at) => {
    if (boxes[at - 1] !== box - 1) nearing = true;
    const end = Math.min((box + 1) * STEPS_PER_BOX, vertices.length - 1);
    const endsRun = boxes[at + 1] !== box + 1;
    for (let step = box * STEPS_PER_BOX; step < end; step++) {
      const from = vertices[step] as Vertex;
      const to = vertices[step + 1] as Vertex;
      const dx = to.x - from.x;
      const dy = to.y - from.y;
      const share = ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy) || 0;
      if (share < 1 ? nearing || share > 0 : endsRun && step === end - 1) {
        const part = Math.max(0, Math.min(1, share));
        const closeX = from.x + dx * part;
        const closeY = from.y + dy * part;
        const alongM = from.alongM + (to.alongM - from.alongM) * part;
        found.push({ x: closeX, y: closeY, alongM, offM: Math.hypot(x - closeX, y - closeY) });
      }
      nearing = share >= 1;
    }
  });
  return found.sort((a, b) => a.offM - b.offM);
}
