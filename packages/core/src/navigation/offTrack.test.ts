import { expect, test } from "vitest";
import { ON_TRACK, reduceOffTrack } from "./offTrack";

const fix = (second, offM, accuracyM = 8) => ({ type: "fix", time: second * 1000, offM, accuracyM });
const tick = (second) => ({ type: "tick", time: second * 1000 });
const after = (...events) => events.reduce(reduceOffTrack, ON_TRACK);
const warned = [fix(0, 60), tick(30)];

test.each([
  ["60 m for 29 s", [fix(0, 60), tick(29)], false],
  ["60 m for 30 s, standing still with no new fix", warned, true],
  ["60 m for 30 s, with timers asleep", [fix(0, 60), fix(30, 60)], true],
  ["exactly 50 m", [fix(0, 50), tick(300)], false],
  ["a near fix does not restart the count", [fix(0, 60), fix(10, 20), fix(11, 60), tick(30)], true],
  ["nor does a spell at 45 m", [fix(0, 60), fix(5, 45), fix(30, 60)], true],
  ["the latest fix must be far", [fix(0, 60), fix(29, 45), tick(40)], false],
  ["5 s under 40 m ends the count", [fix(0, 60), fix(10, 39), fix(15, 60), tick(44)], false],
  ["and a new count runs from the next far fix", [fix(0, 60), fix(10, 39), fix(15, 60), tick(45)], true],
  ["4 s back on the track", [...warned, fix(31, 10), tick(35)], true],
  ["5 s back on the track", [...warned, fix(31, 10), tick(36)], false],
  ["5 s that a fix at 40 m interrupts", [...warned, fix(31, 10), fix(33, 40), fix(34, 10), tick(38)], true],
  ["a vague fix that may be on the track", [fix(0, 120, 80), tick(40)], false],
  ["a vague fix that cannot be", [fix(0, 140, 80), tick(30)], true],
  ["a vague fix does not clear a warning", [...warned, fix(31, 0, 200), tick(50)], true],
  ["a fix of unknown accuracy counts", [fix(0, 60, null), tick(30)], true],
])("%s", (_name, events, warning) => {
  expect(after(...events).warning).toBe(warning);
});

test.each([
  ["a vague fix", [fix(0, 10, 51)], true],
  ["a good fix after it", [fix(0, 10, 51), fix(1, 10, 50)], false],
  ["59 s without a fix", [fix(0, 10), tick(59)], false],
  ["60 s without a fix", [fix(0, 10), tick(60)], true],
  ["no fix at all", [tick(100), tick(160)], true],
])("GPS weak: %s", (_name, events, weak) => {
  expect(after(...events).weak).toBe(weak);
});
