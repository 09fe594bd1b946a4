import { expect, test } from "vitest";
import { places } from "../testing/canyons";
import { placeQueries } from ".";

const swap = ({ lat, lng }) => ({ lat: lng, lng: lat });
const asked = (changes) =>
  placeQueries({ ...places, ...changes }).map(({ place, message, swapped }) => [place, message.key, swapped]);

test("places of one outing, or a single place, raise no query", () => {
  expect(asked({})).toEqual([]);
  expect(asked({ departureParking: null, end: null, arrivalParking: null })).toEqual([]);
});

test("the odd one out is named, with its likely cause", () => {
  expect(asked({ end: swap(places.end) })).toEqual([["end", "entry.swapped", places.end]]);
  expect(asked({ end: { lat: 44.103, lng: -7.112 } })).toEqual([["end", "entry.wrongSign", null]]);
  expect(asked({ start: { lat: 45.11, lng: 107.105 } })).toEqual([["start", "entry.far", null]]);
});

test("of two places that disagree, either may be the swapped one", () => {
  expect(asked({ departureParking: null, arrivalParking: null, end: swap(places.end) })).toEqual([
    ["start", "entry.swapped", swap(places.start)],
    ["end", "entry.swapped", places.end],
  ]);
});
