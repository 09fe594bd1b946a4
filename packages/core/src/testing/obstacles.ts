import { obstacleInputSchema } from "../canyon/obstacle";

export const obstacle = (fields) => obstacleInputSchema.parse(fields);

/** An invented descent in which every sign of the topo appears. */
// biome-ignore format: one obstacle a line
const descent = [
  { type: "rappel", heightM: 12, anchor: "double_bolt", bank: "left", pool: "deep" },
  { type: "slide", heightM: 5, distanceFromPrevM: 40, anchor: "none", pool: "deep" },
  { type: "jump", heightM: 6, distanceFromPrevM: 15, anchor: "natural", pool: "deep", alternatives: [{ type: "downclimb" }], escapeRoute: true, escapeAt: "below", escapeBank: "right" },
  { type: "rappel", heightM: 28, distanceFromPrevM: 250, anchor: "chain", bank: "right", handline: true, pool: "deep", hazards: ["hydraulic"], note: "Set the rope to water level." },
  { type: "downclimb", heightM: 3, distanceFromPrevM: 20, anchor: "none", pool: "none" },
  { type: "swim", distanceFromPrevM: 60 },
  { type: "rappel", note: "Not measured since the flood." },
  { type: "rappel", heightM: 9, distanceFromPrevM: 30, anchor: "bolt", bank: "left", pool: "shallow", escapeRoute: true, escapeAt: "above", escapeBank: "left", escapeNote: "Cairned path, 20 minutes to the road." },
  { type: "walk", distanceFromPrevM: 80 },
  { type: "rappel", heightM: 35, distanceFromPrevM: 600, anchor: "chain", bank: "left", hazards: ["sharp_edge"], note: "Protect the rope at the lip. The belay is on the ledge, out of the water." },
  { type: "rappel", heightM: 18, fromBelay: true, anchor: "double_bolt", bank: "right", pool: "deep" },
  { type: "jump", heightM: 3, distanceFromPrevM: 10 },
  { type: "rappel", heightM: 8, distanceFromPrevM: 25, anchor: "natural", bank: "right", alternatives: [{ type: "jump", heightM: 7 }], escapeRoute: true },
  { type: "slide", heightM: 10, distanceFromPrevM: 50, pool: "shallow", hazards: ["no_jump"] },
  { type: "swim", distanceFromPrevM: 5, hazards: ["siphon", "undercut"], note: "Keep left." },
  { type: "rappel", heightM: 15, distanceFromPrevM: 120, anchor: "double_bolt", bank: "right", pool: "none" },
  { type: "downclimb", heightM: 4, distanceFromPrevM: 35, handline: true },
  { type: "rappel", heightM: 22, distanceFromPrevM: 45, anchor: "chain", bank: "left", pool: "deep", hazards: ["rockfall"] },
  { type: "jump", heightM: 4, distanceFromPrevM: 20, anchor: "none", pool: "deep" },
  { type: "rappel", heightM: 6.5, distanceFromPrevM: 70, anchor: "bolt", bank: "right" },
  { type: "walk", distanceFromPrevM: 1200, note: "Boulder field." },
  { type: "rappel", heightM: 14, distanceFromPrevM: 40, anchor: "double_bolt", bank: "left", pool: "shallow" },
  { type: "slide", heightM: 3, distanceFromPrevM: 10, anchor: "none", pool: "deep" },
  { type: "rappel", heightM: 10, distanceFromPrevM: 30, anchor: "chain", bank: "right", pool: "deep", escapeRoute: true, escapeAt: "below", escapeBank: "right", escapeNote: "Fixed rope up to the canal." },
  { type: "rappel", heightM: 20, distanceFromPrevM: 90, anchor: "none", hazards: ["do_not_descend"], note: "Water intake at the foot." },
];

/** The first `count` obstacles of that descent, repeated as needed. */
export const sampleObstacles = (count) =>
  Array.from({ length: count }, (_, index) => obstacle(descent[index % descent.length]));
