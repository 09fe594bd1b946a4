import { noiseFor } from "../chance";
import { METRES_PER_PIXEL, type Spot } from "../ground";

/** Erosion works on a grid, whose eight directions would show. Bending the whole island a little hides them. */
const BEND_PIXELS = 25 / METRES_PER_PIXEL;
const east = noiseFor("bend east", 380, 2);
const south = noiseFor("bend south", 380, 2);

/** Where on the eroded grid the ground at this spot comes from. */
export function unbent(spot: Spot): Spot {
  return [spot[0] - east(spot) * BEND_PIXELS, spot[1] - south(spot) * BEND_PIXELS];
}

/** Where a spot of the eroded grid ends up. */
export function bent(origin: Spot): Spot {
  let spot = origin;
  for (let round = 0; round < 8; round++) {
    const [x, y] = unbent(spot);
    spot = [spot[0] + (origin[0] - x) / 2, spot[1] + (origin[1] - y) / 2];
  }
  return spot;
}
