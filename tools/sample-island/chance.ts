import { createHash } from "node:crypto";
import { createNoise2D } from "simplex-noise";
import { METRES_PER_PIXEL, type Spot } from "./ground";

const SEED = 3;

/** Numbers from 0 to 1. Each purpose has its own sequence, so that changing one part moves no other. */
export function randomFor(purpose: string): () => number {
  let state = createHash("sha256").update(`${SEED} ${purpose}`).digest().readUInt32LE();
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Smooth noise of about -1 to 1, with bumps `widthM` wide and finer ones on them. */
export function noiseFor(purpose: string, widthM: number, octaves: number): (spot: Spot) => number {
  const noise = createNoise2D(randomFor(purpose));
  return ([x, y]) => {
    let sum = 0;
    for (let octave = 0, scale = METRES_PER_PIXEL / widthM; octave < octaves; octave++, scale *= 2) {
      sum += noise(x * scale + octave * 7, y * scale) / (1 << octave);
    }
    return sum * 0.7;
  };
}
