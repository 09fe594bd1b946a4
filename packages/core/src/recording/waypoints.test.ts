import { expect, test } from "vitest";
import { MAX_POIS, poiInputSchema } from "../canyon/poi";
import { waypointPois } from ".";

const waypoint = (name, symbol = "") => ({ lat: 44.1, lng: 7.1, ele: 900, name, symbol });

test.each([
  ["001", "Parking Area", "parking"],
  ["Échappatoire RD", "Flag, Blue", "exit"],
  ["FONTAINE", "", "spring"],
  ["Belvédère", "", "viewpoint"],
  ["Old hut", "", "shelter"],
  ["Chute", "", "other"],
])("%s with the symbol %j is of the kind %s", (name, symbol, kind) => {
  expect(waypointPois([waypoint(name, symbol)])).toEqual([{ kind, name, position: { lat: 44.1, lng: 7.1 } }]);
});

test("no more and no longer than a canyon may have", () => {
  const pois = waypointPois(Array(500).fill(waypoint(`a${"😀".repeat(200)}`)));
  expect(poiInputSchema.array().parse(pois)).toHaveLength(MAX_POIS);
});
