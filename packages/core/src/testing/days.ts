import CheapRuler from "cheap-ruler";

/** Each leg's length in metres, slope, moving speed in m/s, and the metres between waits at a rope. */
export const DAYS = {
  loop: [
    { lengthM: 2200, slope: 0.18, speed: 0.7 },
    { lengthM: 1300, slope: -0.3, speed: 0.45, waitEveryM: 90 },
    { lengthM: 600, slope: -0.02, speed: 1.2 },
  ],
  shuttle: [
    { lengthM: 1500, slope: -0.15, speed: 1.1 },
    { lengthM: 1800, slope: -0.2, speed: 0.5, waitEveryM: 150 },
    { lengthM: 1200, slope: -0.08, speed: 1.2 },
  ],
  climbOut: [
    { lengthM: 400, slope: -0.1, speed: 1 },
    { lengthM: 900, slope: -0.25, speed: 0.35, waitEveryM: 70 },
    { lengthM: 1500, slope: 0.2, speed: 0.55 },
  ],
};

/**
 * A simulated recording, with the truth beside it. The receiver's error wanders (`memory` is how much of it
 * is left a second later), doubles in the gorge, and now and then leaps.
 */
export function simulateDay(legs, { seed = 1, errorM = 4, memory = 0.9, everyS = 1, leaps = 0.002 } = {}) {
  let state = seed * 7919;
  const random = () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
  const normal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const ruler = new CheapRuler(44.1, "meters");
  const day = { points: [], times: [], breaks: [], truth: [], cuts: [] };
  let [x, y, ele, heading, turn, second] = [0, 0, 1200, 0, 0, 0];
  let error = [0, 0, 0];

  function tick(sigma) {
    error = error.map((value) => value * memory + normal() * sigma * Math.sqrt(1 - memory ** 2));
    if (second++ % everyS !== 0) return;
    const leap = random() < leaps ? 60 + random() * 200 : 0;
    const at = (east, north, height) => {
      const [lng, lat] = ruler.offset([7.1, 44.1], east, north);
      return { lat, lng, ele: height };
    };
    day.truth.push(at(x, y, ele));
    day.points.push(at(x + error[0] + leap, y + error[1] - leap, ele + error[2] * 1.5));
    day.times.push(Date.UTC(2026, 6, 1, 7, 0, second));
  }
  const wait = (seconds, sigma) => {
    for (let waited = 0; waited < seconds; waited++) tick(sigma);
  };

  wait(600, errorM);
  for (const { lengthM, slope, speed, waitEveryM } of legs) {
    const sigma = waitEveryM ? errorM * 2 : errorM;
    let nextWaitM = 0;
    for (let along = 0; along < lengthM; along += speed) {
      if (waitEveryM && along >= nextWaitM) {
        wait(200 + random() * 500, sigma);
        nextWaitM += waitEveryM * (0.5 + random());
      }
      turn = turn * 0.9 + normal() * 0.012;
      heading += turn * speed;
      [x, y, ele] = [x + Math.cos(heading) * speed, y + Math.sin(heading) * speed, ele + slope * speed];
      tick(sigma);
    }
    day.cuts.push(day.points.length - 1);
  }
  wait(600, errorM);
  day.cuts.pop();
  return day;
}
