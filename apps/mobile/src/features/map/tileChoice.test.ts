import { chooseTiles } from "./tileChoice";

const maps = [{ kind: "vector", minZoom: 10, maxZoom: 15 }];
const library = [
  { canyonId: "guide only", tileRegion: null, maps: [] },
  { canyonId: "west", tileRegion: [7, 44, 7.1, 44.1], maps },
  { canyonId: "east", tileRegion: [7.05, 44, 7.15, 44.1], maps },
];
const nothing = { canyonId: null, withServer: false };
const choose = (before, lng, zoom = 14, downloads = library) =>
  chooseTiles(before, downloads, { center: { lat: 44.05, lng }, zoom }, { width: 390, height: 600 });

test("a view inside a download asks nothing of the server", () => {
  expect(choose(nothing, 7.02)).toEqual({ canyonId: "west", withServer: false });
  expect(choose(nothing, 7.13)).toEqual({ canyonId: "east", withServer: false });
});

test("the server's map lies beneath once the view reaches past the download", () => {
  expect(choose(nothing, 7.001)).toEqual({ canyonId: "west", withServer: true });
  expect(choose(nothing, 7.02, 9)).toEqual({ canyonId: null, withServer: true });
  expect(choose(nothing, 9)).toEqual({ canyonId: null, withServer: true });
});

test("a choice stands until another download serves better, or its own is deleted", () => {
  const east = { canyonId: "east", withServer: true };
  expect(choose(east, 7.075)).toBe(east);
  expect(choose(east, 9)).toBe(east);
  expect(choose(east, 7.02).canyonId).toBe("west");
  expect(choose(east, 7.13, 14, library.slice(0, 2)).canyonId).toBeNull();
});
