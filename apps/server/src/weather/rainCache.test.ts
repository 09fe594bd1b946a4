import { expect, test } from "vitest";
import { createRainCache } from "./rainCache";

test("a day of 100,000 looks at 3,000 places stays within the free allowance, and nearly all get rain", async () => {
  let time = 0;
  const calls = [];
  const rainAt = createRainCache({
    now: () => new Date(time),
    warn() {},
    async fetchAt() {
      calls.push(time);
      return { fetchedAt: new Date(time).toISOString() };
    },
  });
  const LOOKS = 100_000;
  let shown = 0;
  for (let look = 0; look < LOOKS; look++) {
    time = (look * 86_400_000) / LOOKS;
    // Spread evenly, then skewed: a few canyons get most of the visits.
    const place = Math.floor(((look * 0.618_033_988_75) % 1) ** 4 * 3000);
    if (await rainAt({ lat: (place % 100) / 10, lng: Math.floor(place / 100) })) shown++;
  }
  const mostWithin = (ms) =>
    Math.max(...calls.map((start, at) => calls.findLastIndex((call) => call < start + ms) - at + 1));
  expect(calls.length).toBeLessThan(10_000);
  expect(mostWithin(3_600_000)).toBeLessThan(5000);
  expect(mostWithin(60_000)).toBeLessThan(600);
  expect(shown / LOOKS).toBeGreaterThan(0.95);
});

test("a thousand new places at once cost no more than a minute's allowance", async () => {
  let calls = 0;
  const rainAt = createRainCache({
    now: () => new Date(0),
    warn() {},
    fetchAt: async () => ({ call: ++calls }),
  });
  await Promise.all(Array.from({ length: 1000 }, (_, at) => rainAt({ lat: 0, lng: at / 10 })));
  expect(calls).toBe(500);
});
