import type { Story } from "../story";

/** The hard one: a fall in three pitches, a stated rope and a drop that must not be descended. */
export const dragonsThroat: Story = {
  site: {
    streamName: "Dragon Torrent",
    roadName: "Dragon's Back Road",
    pathName: "Scale Path",
    endM: 190,
    wallM: 115,
    shuttle: true,
  },
  guide: {
    name: "Dragon's Throat",
    region: "Sample Island, south",
    vertical: 6,
    aquatic: 4,
    commitment: "V",
    descentMin: 390,
    statedRopeM: 140,
    equipment: [
      "5 mm wetsuit",
      "Helmet",
      "Harness and descender",
      "Spare rope",
      "Bolt kit",
      "Rope protectors",
      "Head torch",
    ],
    access: "restricted",
    accessNote: "At most eight people a party, and no entry after 10:00.",
    bestMonths: [7, 8, 9],
    damUpstream: false,
    descriptionMd: `A deep, cold slot for a small, practised team. There is **no escape for five hours**, and nowhere to wait out a flood.

## Approach
From the top of Dragon's Back Road, take the Scale Path to the torrent.

## Descent
1. Three rappels lead into the dark.
2. The Throat falls 118 m in three pitches. Both belays hang, and take two people each.
3. After the last chain, **leave by the right bank**. The final fall drops into a siphon.

## Return
The exit ledge rejoins the stream below the siphon, where the path to the lower car park begins.`,
    obstacles: [
      {
        type: "rappel",
        heightM: 14,
        distanceFromPrevM: 60,
        anchor: "double_bolt",
        bank: "left",
        pool: "shallow",
        escapeRoute: true,
        escapeAt: "above",
        escapeBank: "left",
        escapeNote: "Back up the approach. There is no other exit until the end.",
      },
      {
        type: "rappel",
        heightM: 22,
        distanceFromPrevM: 130,
        anchor: "chain",
        bank: "right",
        pool: "deep",
        hazards: ["undercut"],
      },
      { type: "downclimb", heightM: 4, distanceFromPrevM: 90, anchor: "none" },
      {
        type: "rappel",
        heightM: 18,
        distanceFromPrevM: 160,
        anchor: "chain",
        bank: "left",
        handline: true,
        pool: "deep",
        hazards: ["hydraulic"],
      },
      { type: "swim", distanceFromPrevM: 50, anchor: "none", note: "Dark enough for a torch." },
      {
        type: "rappel",
        heightM: 25,
        distanceFromPrevM: 180,
        anchor: "chain",
        bank: "right",
        handline: true,
        pool: "none",
        hazards: ["rockfall"],
        note: "The Throat, first pitch. The belay is 3 m out of the flow.",
      },
      {
        type: "rappel",
        heightM: 62,
        distanceFromPrevM: 0,
        anchor: "chain",
        bank: "right",
        fromBelay: true,
        pool: "none",
        hazards: ["sharp_edge"],
        note: "Free-hanging after 10 m. Voices do not carry: agree on whistle signals.",
      },
      {
        type: "rappel",
        heightM: 31,
        distanceFromPrevM: 0,
        anchor: "double_bolt",
        bank: "left",
        fromBelay: true,
        pool: "deep",
      },
      { type: "walk", distanceFromPrevM: 120, anchor: "none" },
      {
        type: "jump",
        heightM: 6,
        distanceFromPrevM: 310,
        anchor: "none",
        pool: "deep",
        alternatives: [{ type: "downclimb", heightM: 6 }],
      },
      {
        type: "rappel",
        heightM: 20,
        distanceFromPrevM: 200,
        anchor: "chain",
        bank: "right",
        pool: "shallow",
        escapeRoute: true,
        escapeAt: "below",
        escapeBank: "right",
        escapeNote: "Everyone leaves here, along the ledge with the fixed line.",
      },
      {
        type: "rappel",
        heightM: 9,
        distanceFromPrevM: 50,
        anchor: "none",
        hazards: ["do_not_descend", "siphon"],
        note: "The whole stream goes under the rock.",
      },
    ],
  },
  checkedDaysAgo: 60,
  pois: [
    { kind: "shelter", name: "Knight's hut", on: "approach", share: 0.3 },
    { kind: "exit", name: "Exit ledge", on: "descent", share: 0.92 },
  ],
  reports: [
    {
      daysAgo: 16,
      account: 0,
      waterLevel: "normal",
      anchorState: "good",
      waterTempC: 9,
      text: "Six and a half hours for three. Both belays in the Throat are sound.",
    },
    {
      daysAgo: 4,
      account: 2,
      waterLevel: "normal",
      anchorState: "damaged",
      obstacleId: "obstacle-8",
      warning: true,
      text: "Rockfall has flattened one bolt of the second belay. We backed it up, but take a bolt kit.",
    },
    {
      daysAgo: 2,
      account: 1,
      waterLevel: "high",
      anchorState: "unknown",
      descended: false,
      text: "Looked from the exit ledge and went to the beach. Brown water and plenty of it.",
    },
  ],
};
