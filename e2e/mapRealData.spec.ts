import { test } from "./support/fixtures";
import { drawn, lookAt, mapSettled } from "./support/map";

const data = process.env.TEST_DATA_DIR;
test.skip(!data, "TEST_DATA_DIR is not set");

const EXTRACTS = {
  Andorra: {
    settings: { BASEMAP: `${data}/andorra/basemap.pmtiles`, TERRAIN: `${data}/andorra/terrain.pmtiles` },
    at: { lat: 42.565, lng: 1.594 },
    layers: ["landuse-forest", "contour-label", "stream-label", "cliff", "path", "majorRoad", "town-label"],
  },
  "a real Protomaps build": {
    settings: { BASEMAP: `${data}/tiles/protomaps-perth.pmtiles` },
    at: { lat: -31.936, lng: 115.81 },
    layers: ["earth", "water", "building", "path", "minorRoad", "majorRoad", "road-label", "hamlet-label"],
  },
};

for (const [name, { settings, at, layers }] of Object.entries(EXTRACTS)) {
  test.describe(() => {
    test.use({ serverSettings: settings });
    test(`the style draws ${name}`, async ({ openApp }) => {
      const page = await openApp("/map", { viewport: { width: 800, height: 800 } });
      await mapSettled(page);
      await lookAt(page, at, 14);
      for (const layer of layers) await drawn(page, `server-${layer}`).not.toEqual([]);
    });
  });
}
