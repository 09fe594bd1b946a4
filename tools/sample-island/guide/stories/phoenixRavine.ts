import type { Story } from "../story";

/** Dry and vertical, with a yearly closure. */
export const phoenixRavine: Story = {
  site: {
    streamName: "Phoenix Gully",
    roadName: "Ember Lane",
    pathName: "Ash Path",
    endM: 150,
    wallM: 65,
    shuttle: false,
  },
  guide: {
    name: "Phoenix Ravine",
    region: "Sample Island, south",
    vertical: 4,
    aquatic: 1,
    commitment: "II",
    descentMin: 150,
    equipment: ["Helmet", "Harness and descender", "Gloves", "2 litres of water each"],
    access: "restricted",
    closedPeriod: { from: "02-15", to: "06-30" },
    accessNote: "Closed every spring while the phoenixes nest.",
    bestMonths: [1, 10, 11, 12],
    damUpstream: false,
    descriptionMd: `Red walls and long, dry rappels. It runs only after rain, and is an oven in summer.

## Approach
The Ash Path climbs from the car park with no shade at all. Start early.

## Descent
Loose stones lie at the top of every drop: wait well to the side, and move one at a time. Dry rope runs hot and fast, so add friction for the 35 m.

## Return
A short walk back to the same car park.`,
    obstacles: [
      { type: "downclimb", heightM: 3, distanceFromPrevM: 50, anchor: "none", pool: "none" },
      {
        type: "rappel",
        heightM: 16,
        distanceFromPrevM: 80,
        anchor: "natural",
        bank: "left",
        pool: "none",
        note: "A thread behind the flake.",
      },
      {
        type: "rappel",
        heightM: 35,
        distanceFromPrevM: 140,
        anchor: "chain",
        bank: "right",
        pool: "none",
        hazards: ["rockfall"],
        note: "The Pyre.",
      },
      {
        type: "walk",
        distanceFromPrevM: 60,
        anchor: "none",
        escapeRoute: true,
        escapeBank: "left",
        escapeNote: "Scree, tiring but easy.",
      },
      { type: "rappel", heightM: 11, distanceFromPrevM: 210, anchor: "bolt", bank: "right", pool: "none" },
      {
        type: "rappel",
        heightM: 24,
        distanceFromPrevM: 120,
        anchor: "double_bolt",
        bank: "left",
        pool: "shallow",
        hazards: ["sharp_edge", "no_jump"],
        note: "Ends in a stagnant pothole. Swing left to stay dry.",
      },
      { type: "downclimb", heightM: 4, distanceFromPrevM: 90, anchor: "none", pool: "none" },
    ],
  },
  checkedDaysAgo: 12,
  pois: [{ kind: "viewpoint", name: "Nest lookout", on: "approach", share: 0.7 }],
  reports: [
    {
      daysAgo: 52,
      account: 2,
      waterLevel: "dry",
      anchorState: "worn",
      obstacleId: "obstacle-5",
      text: "Bone dry. The single bolt turns by hand, so we backed it up on a tree.",
    },
  ],
};
