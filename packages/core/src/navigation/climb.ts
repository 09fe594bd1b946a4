import { elevationProfile, heightSteps } from "../track/profile";
import type { TrackLine } from "../track/schema";

type Mark = { alongM: number; climbedM: number };

/** The metres left to climb from a distance along a track, as its profile counts them. Null when not known. */
export function climbAhead(track: TrackLine): (alongM: number) => number | null {
  const [leg] = elevationProfile([{ ...track, segment: "approach" }]).legs;
  if (!leg?.change) return () => null;
  const points = leg.runs.flat();
  const steps = heightSteps(points.map(({ ele }) => ele));
  let climbedM = 0;
  const marks = points.map(({ alongM }, at): Mark => {
    climbedM += Math.max(0, steps[at] as number);
    return { alongM, climbedM };
  });

  return (alongM) => {
    let [low, high] = [0, marks.length - 1];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if ((marks[middle] as Mark).alongM <= alongM) low = middle;
      else high = middle;
    }
    const [from, to] = [marks[low] as Mark, marks[high] as Mark];
    const share = Math.max(0, Math.min(1, (alongM - from.alongM) / (to.alongM - from.alongM) || 0));
    return climbedM - from.climbedM - (to.climbedM - from.climbedM) * share;
  };
}
