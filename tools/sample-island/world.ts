import { item, SHEET, type Spot } from "./ground";
import { canyonDocument, descentLengthM } from "./guide/document";
import { STORIES } from "./guide/stories";
import type { CanyonDocument } from "./guide/story";
import { erodeIsland } from "./terrain/erosion";
import type { Field } from "./terrain/field";
import { carve, type Gorge } from "./terrain/gorges";
import { findPeaks, type Peak } from "./terrain/peaks";
import { reachOf, type Stream, traceStreams } from "./terrain/streams";
import { layWays, type Village } from "./ways/layWays";
import type { Way } from "./ways/network";
import { createRouter } from "./ways/router";

export type World = {
  ground: Field;
  streams: (Stream & { name?: string })[];
  gorges: Gorge[];
  peaks: (Peak & { name: string })[];
  ways: Way[];
  villages: Village[];
  carParks: Spot[];
  canyons: CanyonDocument[];
};

const PEAK_NAMES = ["Mount Imaginary", "Pic Fictif", "Tall Tale", "Figment Top", "The Mirage"];
const OTHER_STREAM_NAMES = [
  "Griffin Beck",
  "Pixie Burn",
  "Goblin Gill",
  "Sphinx Creek",
  "Yeti Water",
  "Troll Beck",
];

function turnFromNorth({ line }: Stream): number {
  const [x, y] = item(line, -1);
  return Math.atan2(SHEET.size / 2 - x, y - SHEET.size / 2) + Math.PI;
}

export function inventWorld(): World {
  const { heights, drainage } = erodeIsland();
  const streams = traceStreams(heights, drainage);
  const rivers = streams.filter(({ reachesSea }) => reachesSea);
  const sites = rivers
    .slice(0, STORIES.length)
    .sort((a, b) => turnFromNorth(a) - turnFromNorth(b))
    .map((stream, at) => {
      const story = item(STORIES, at);
      return { ...story.site, story, stream, reach: reachOf(stream, story.site.endM, descentLengthM(story)) };
    });
  const names = new Map<Stream, string>([
    ...sites.map(({ stream, streamName }) => [stream, streamName] as const),
    ...OTHER_STREAM_NAMES.map((name, at) => [item(rivers, STORIES.length + at), name] as const),
  ]);

  const ground = carve(heights, streams, sites);
  const peaks = findPeaks(ground, PEAK_NAMES.length).map((peak, at) => ({
    ...peak,
    name: item(PEAK_NAMES, at),
  }));
  const { ways, villages, walks } = layWays(
    createRouter(ground, streams),
    sites,
    peaks.map(({ spot }) => spot),
  );
  return {
    ground,
    streams: streams.map((stream) => ({ ...stream, name: names.get(stream) })),
    gorges: sites,
    peaks,
    ways,
    villages,
    carParks: walks.flatMap((walk, at) => [
      item(walk.return, -1),
      ...(item(sites, at).shuttle ? [item(walk.approach, 0)] : []),
    ]),
    canyons: sites.map(({ story, reach }, at) =>
      canyonDocument(story, at + 1, { reach, walks: item(walks, at), ground }),
    ),
  };
}
