import CheapRuler from "cheap-ruler";

const ORIGIN = [7.1, 44.1];
const ruler = new CheapRuler(ORIGIN[1], "meters");

/** A position so many metres east and north of a fixed spot. */
export function at(east, north) {
  const [lng, lat] = ruler.offset(ORIGIN, east, north);
  return { lat, lng };
}

/** Numbers from 0 up to 1, the same for the same seed (mulberry32, whose small seeds are unrelated). */
export function seeded(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Where someone is, in metres, after walking so far along corners given in metres. */
export function along(corners, metres) {
  let left = metres;
  for (let index = 1; index < corners.length; index++) {
    const [[x, y], [toX, toY]] = [corners[index - 1], corners[index]];
    const length = Math.hypot(toX - x, toY - y);
    if (left <= length) return [x + ((toX - x) * left) / length, y + ((toY - y) * left) / length];
    left -= length;
  }
  return corners.at(-1);
}

/** The corners of a path that wanders, a step at a time. */
export function wandering(random, steps, stepM) {
  let [x, y, heading] = [0, 0, random() * 2 * Math.PI];
  return Array.from({ length: steps }, () => {
    heading += (random() - 0.5) * 0.25 * Math.sqrt(stepM);
    [x, y] = [x + Math.sin(heading) * stepM, y + Math.cos(heading) * stepM];
    return [x, y];
  });
}

/**
 * A fix a second from someone whose true place is `truth(second)`, in metres. The error has a standard deviation
 * of 10 m on each axis, correlated over 30 s, and 2% of fixes are thrown 50 to 150 m while claiming to be good.
 */
export function* simulatedFixes(random, seconds, truth) {
  const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const kept = Math.exp(-1 / 30);
  let drift = [10 * normal(), 10 * normal()];
  for (let second = 0; second <= seconds; second++) {
    drift = drift.map((error) => error * kept + 10 * Math.sqrt(1 - kept ** 2) * normal());
    const thrownM = random() < 0.02 ? 50 + 100 * random() : 0;
    const angle = 2 * Math.PI * random();
    const [east, north] = truth(second);
    const position = at(
      east + drift[0] + thrownM * Math.sin(angle),
      north + drift[1] + thrownM * Math.cos(angle),
    );
    yield { ...position, accuracyM: 10, time: second * 1000 };
  }
}

/** What the server answers for a drive along corners given in metres, at 15 m/s, with a turn at each. */
export function routeAlong(corners, changes = {}) {
  const coordinates = corners.map(([east, north]) => ruler.offset(ORIGIN, east, north));
  const steps = corners.map(([x, y], index) => {
    const [toX, toY] = corners[index + 1] ?? [x, y];
    const distance = Math.hypot(toX - x, toY - y);
    const type = index === 0 ? "depart" : index === corners.length - 1 ? "arrive" : "turn";
    const instruction = { depart: "Drive north.", arrive: "You have arrived.", turn: `Turn onto D${index}.` }[
      type
    ];
    const maneuver = { type, modifier: "right", location: coordinates[index] };
    return { name: `D${index}`, distance, duration: distance / 15, instruction, maneuver };
  });
  const distance = steps.reduce((sum, step) => sum + step.distance, 0);
  const geometry = { type: "LineString", coordinates };
  return { version: 1, code: "Ok", distance, duration: distance / 15, geometry, steps, gapM: 0, ...changes };
}
