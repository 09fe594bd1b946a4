import type { Story } from "../story";

/** The showpiece: every kind of obstacle, two escapes and a shuttle. */
export const unicornFalls: Story = {
  site: {
    streamName: "Unicorn River",
    roadName: "Unicorn Pass Road",
    pathName: "Horn Path",
    endM: 120,
    wallM: 85,
    shuttle: true,
  },
  guide: {
    name: "Unicorn Falls",
    region: "Sample Island, north",
    vertical: 4,
    aquatic: 4,
    commitment: "III",
    descentMin: 210,
    equipment: ["5 mm wetsuit", "Helmet", "Harness and descender", "Spare rope", "Throw line"],
    access: "open",
    bestMonths: [5, 6, 7, 8, 9],
    damUpstream: false,
    descriptionMd: `The island's classic: green pools, a dark narrows and one fine 28 m waterfall, with hardly any walking in between.

## Approach
Leave a car at the lower car park and drive up Unicorn Pass Road. The Horn Path leads from the upper car park to the stream.

## Descent
- **The playground.** Slides and small jumps to warm up. Judge the flow here: if the first slide is white from wall to wall, go back.
- **The narrows.** Once the rope is pulled below the 12 m fall, there is no way out until the Horn.
- **The Horn.** 28 m, beside the water for the first half and in it for the second.

## Return
Leave the stream where the walls end and follow the cairns to the lower car park.`,
    obstacles: [
      {
        type: "slide",
        heightM: 4,
        distanceFromPrevM: 40,
        anchor: "none",
        pool: "deep",
        note: "The gauge: some bare rock should show on each side.",
      },
      {
        type: "jump",
        heightM: 3,
        distanceFromPrevM: 60,
        anchor: "none",
        pool: "deep",
        alternatives: [{ type: "downclimb", heightM: 3 }],
      },
      {
        type: "rappel",
        heightM: 8,
        distanceFromPrevM: 110,
        anchor: "double_bolt",
        bank: "left",
        pool: "deep",
        alternatives: [{ type: "jump", heightM: 7 }],
      },
      { type: "swim", distanceFromPrevM: 30, anchor: "none", note: "A 40 m corridor." },
      {
        type: "rappel",
        heightM: 12,
        distanceFromPrevM: 150,
        anchor: "chain",
        bank: "right",
        handline: true,
        pool: "shallow",
        hazards: ["no_jump"],
        escapeRoute: true,
        escapeAt: "above",
        escapeBank: "left",
        escapeNote: "Steep woods, 15 minutes to the rim. The last exit before the narrows.",
      },
      {
        type: "downclimb",
        heightM: 3,
        distanceFromPrevM: 70,
        anchor: "none",
        hazards: ["siphon"],
        note: "Water runs under the big boulder. Pass on the right.",
      },
      {
        type: "rappel",
        heightM: 15,
        distanceFromPrevM: 90,
        anchor: "chain",
        bank: "left",
        pool: "deep",
        hazards: ["hydraulic"],
        note: "Set the rope to end at the water, and swim out along the left wall.",
      },
      { type: "slide", heightM: 6, distanceFromPrevM: 120, anchor: "none", pool: "deep" },
      {
        type: "rappel",
        heightM: 28,
        distanceFromPrevM: 140,
        anchor: "chain",
        bank: "right",
        handline: true,
        pool: "deep",
        hazards: ["sharp_edge"],
        note: "The Horn. Protect the rope at the lip.",
        escapeRoute: true,
        escapeAt: "below",
        escapeBank: "right",
        escapeNote: "A ledge leads into the woods.",
      },
      { type: "walk", distanceFromPrevM: 60, anchor: "none", note: "Boulders, and the only sun of the day." },
      {
        type: "jump",
        heightM: 5,
        distanceFromPrevM: 220,
        anchor: "none",
        pool: "deep",
        alternatives: [{ type: "downclimb", heightM: 5 }],
      },
      {
        type: "rappel",
        heightM: 10,
        distanceFromPrevM: 100,
        anchor: "natural",
        bank: "left",
        pool: "shallow",
        note: "A sling on the laurel.",
      },
    ],
  },
  checkedDaysAgo: 20,
  pois: [
    { kind: "viewpoint", name: "View of the narrows", on: "approach", share: 0.55 },
    { kind: "exit", name: "Exit before the narrows", on: "descent", share: 0.31 },
    { kind: "spring", name: "Horseshoe spring", on: "return", share: 0.5 },
  ],
  reports: [
    {
      daysAgo: 44,
      account: 2,
      waterLevel: "high",
      anchorState: "good",
      text: "A lot of water after a wet week. The pool below the 15 m was holding bags.",
    },
    {
      daysAgo: 9,
      account: 1,
      waterLevel: "normal",
      anchorState: "worn",
      obstacleId: "obstacle-12",
      text: "The sling on the last rappel is bleached. Bring 3 m of tape to replace it.",
    },
    {
      daysAgo: 1,
      account: 0,
      waterLevel: "normal",
      anchorState: "good",
      waterTempC: 13,
      text: "Clear water and deep pools. New sling on the last rappel. Four of us took three and a half hours.",
    },
  ],
};
