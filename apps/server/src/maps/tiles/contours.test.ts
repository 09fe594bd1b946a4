import { expect, test } from "vitest";
import { featuresOf } from "../testing/read";
import { coneHeight, heightImage, TIP } from "../testing/sources";
import { planContours } from "./contourPlan";
import { drawContours } from "./contours";
import { decodeHeights, encodeHeights } from "./terrarium";

async function contoursAt(address, heightAt = coneHeight, has = () => true) {
  const plan = planContours(address, { minZoom: 0, maxZoom: 12 });
  const heights = plan.heightTiles.map(async (at) =>
    at && has(at)
      ? decodeHeights(await heightImage((right, down) => heightAt(at.z, at.x + right, at.y + down)))
      : null,
  );
  return featuresOf(drawContours(plan, await Promise.all(heights)));
}

const besideTip = (z) => ({ z, x: TIP.x * 2 ** (z - 12), y: TIP.y * 2 ** (z - 12) });

test.for([
  [13, 20, 100],
  [14, 10, 50],
  [15, 10, 50],
])(
  "at z%i, lines every %i m lie at their true height, and every %i m is an index",
  async ([z, lineM, indexM]) => {
    const address = besideTip(z);
    const features = (await contoursAt(address)).filter(({ properties }) => properties.ele < 1970);
    expect(features.length).toBeGreaterThan(15);
    for (const [at, { layer, properties, lines }] of features.entries()) {
      const ele = features[0].properties.ele + at * lineM;
      expect([layer, properties]).toEqual(["contour", { ele, level: ele % indexM === 0 ? 1 : 0 }]);
      const errors = lines
        .flat()
        .map(([x, y]) => Math.abs(coneHeight(z, address.x + x, address.y + y) - ele));
      expect(Math.max(...errors)).toBeLessThan(lineM / 20);
    }
  },
);

test("lines run past the tile's edges, also where the height tile ends", async () => {
  const [line] = (await contoursAt(besideTip(15))).find(({ properties }) => properties.ele === 1900).lines;
  expect(Math.min(...line.map(([x]) => x))).toBeLessThan(0);
  expect(Math.min(...line.map(([, y]) => y))).toBeLessThan(0);
});

test("the edge of the terrain is not drawn as a cliff", async () => {
  const alone = await contoursAt(besideTip(15), coneHeight, ({ x, y }) => x === TIP.x && y === TIP.y);
  expect(Math.min(...alone.map(({ properties }) => properties.ele))).toBeGreaterThan(1700);
});

test("ground below the sea has contours, and flat ground has none", async () => {
  const sunken = await contoursAt(besideTip(15), (z, x, y) => coneHeight(z, x, y) - 2200);
  expect(sunken.find(({ properties }) => properties.ele === -300).properties.level).toBe(1);
  expect(await contoursAt(besideTip(15), () => 0)).toEqual([]);
});

test("a tile inside its height tile needs no neighbours, and one on the date line wraps", () => {
  const needed = (address) => planContours(address, { minZoom: 0, maxZoom: 12 }).heightTiles.filter(Boolean);
  expect(needed({ z: 15, x: 803, y: 803 })).toEqual([{ z: 12, x: 100, y: 100 }]);
  expect(needed({ z: 15, x: 0, y: 803 }).map(({ x }) => x)).toEqual([4095, 0]);
});

test("heights come back rounded to the metre", async () => {
  const metres = Float32Array.of(-430.4, 0.2, 255.5, 8848.86);
  const image = await encodeHeights({ size: 2, metres });
  expect(image.toString("latin1", 8, 12)).toBe("WEBP");
  expect([...(await decodeHeights(image)).metres]).toEqual([-430, 0, 256, 8849]);
});
