import type { Story } from "../story";

/** A first canyon: short, open and from one car park. */
export const mermaidPools: Story = {
  site: {
    streamName: "Mermaid Brook",
    roadName: "Mermaid Lane",
    pathName: "Bathers' Path",
    endM: 45,
    wallM: 30,
    shuttle: false,
  },
  guide: {
    name: "Mermaid Pools",
    region: "Sample Island, east",
    vertical: 2,
    aquatic: 2,
    commitment: "I",
    descentMin: 90,
    equipment: ["3 mm wetsuit", "Helmet", "Harness and descender"],
    access: "open",
    bestMonths: [4, 5, 6, 7, 8, 9, 10],
    damUpstream: false,
    descriptionMd: `A sunny string of basins above the sea, and the place to learn. Every jump can be walked round.

## Approach
Follow the Bathers' Path uphill from the car park until it meets the brook.

## Descent
Two short rappels on easy slabs, with a good stance for coaching at each. The pools fill with gravel after storms, so send one person down to check each before anyone jumps.

## Return
A path leaves the last pool for the car park.`,
    obstacles: [
      { type: "slide", heightM: 2, distanceFromPrevM: 30, anchor: "none", pool: "deep" },
      {
        type: "rappel",
        heightM: 6,
        distanceFromPrevM: 90,
        anchor: "chain",
        bank: "right",
        pool: "shallow",
        note: "A dry slab, good for a first rappel.",
      },
      {
        type: "jump",
        heightM: 2.5,
        distanceFromPrevM: 110,
        anchor: "none",
        pool: "deep",
        alternatives: [{ type: "walk", heightM: null }],
        escapeRoute: true,
        escapeAt: "below",
        escapeBank: "left",
        escapeNote: "Easy ground on the bank.",
      },
      { type: "swim", distanceFromPrevM: 80, anchor: "none", note: "The Mirror: 25 m of still water." },
      {
        type: "rappel",
        heightM: 9,
        distanceFromPrevM: 150,
        anchor: "double_bolt",
        bank: "left",
        pool: "deep",
        alternatives: [{ type: "slide", heightM: 9 }],
      },
      {
        type: "jump",
        heightM: 4,
        distanceFromPrevM: 130,
        anchor: "none",
        pool: "deep",
        alternatives: [{ type: "downclimb", heightM: 4 }],
      },
    ],
  },
  checkedDaysAgo: 45,
  pois: [{ kind: "shelter", name: "Changing hut", on: "approach", share: 0.2 }],
  reports: [
    {
      daysAgo: 3,
      account: 1,
      waterLevel: "low",
      anchorState: "good",
      waterTempC: 18,
      obstacleId: "obstacle-6",
      text: "Warm and gentle. The last pool has gravel in it and is only chest deep: climb down instead.",
    },
  ],
};
