import type { Story } from "../story";

/** Closed, below a dam, and last seen in flood. */
export const krakenNarrows: Story = {
  site: {
    streamName: "Kraken River",
    roadName: "Waterworks Lane",
    pathName: "Keeper's Path",
    endM: 70,
    wallM: 75,
    shuttle: false,
  },
  guide: {
    name: "Kraken Narrows",
    region: "Sample Island, west",
    vertical: 3,
    aquatic: 6,
    commitment: "IV",
    descentMin: 180,
    equipment: ["5 mm wetsuit", "Helmet", "Harness and descender", "Buoyancy aid", "Throw line", "Knife"],
    access: "closed",
    accessNote: "Closed until the intake upstream is repaired: its gate opens without warning.",
    bestMonths: [8, 9],
    damUpstream: true,
    descriptionMd: `White water between walls an arm's span apart. The drops are small; the difficulty is all in the pools.

## Approach
The Keeper's Path climbs from the car park to the top of the narrows.

## Descent
Rig every rope to release, and put the strongest swimmer first. **An intake upstream can double the flow in minutes.**

## Return
Climb out at the shingle beach and walk back to the car park.`,
    obstacles: [
      {
        type: "swim",
        distanceFromPrevM: 40,
        anchor: "none",
        note: "If you cannot swim back up this channel, do not go on.",
      },
      {
        type: "jump",
        heightM: 4,
        distanceFromPrevM: 100,
        anchor: "none",
        pool: "deep",
        hazards: ["hydraulic"],
        note: "Jump beyond the boil.",
      },
      {
        type: "rappel",
        heightM: 11,
        distanceFromPrevM: 130,
        anchor: "chain",
        bank: "left",
        handline: true,
        pool: "deep",
        hazards: ["hydraulic", "undercut"],
        note: "The Maw. Guide the rope to the bolt on the far wall.",
      },
      {
        type: "slide",
        heightM: 5,
        distanceFromPrevM: 160,
        anchor: "none",
        pool: "deep",
        escapeRoute: true,
        escapeAt: "above",
        escapeBank: "right",
        escapeNote: "Old iron rungs.",
      },
      {
        type: "swim",
        distanceFromPrevM: 90,
        anchor: "none",
        hazards: ["siphon"],
        note: "Keep to the left wall.",
      },
      {
        type: "rappel",
        heightM: 14,
        distanceFromPrevM: 240,
        anchor: "double_bolt",
        bank: "right",
        pool: "deep",
        alternatives: [{ type: "jump", heightM: 10 }],
      },
      { type: "swim", distanceFromPrevM: 140, anchor: "none" },
    ],
  },
  checkedDaysAgo: 5,
  pois: [{ kind: "other", name: "Flow gauge", on: "return", share: 0.1 }],
  reports: [
    {
      daysAgo: 2,
      account: 0,
      waterLevel: "dangerous",
      anchorState: "unknown",
      descended: false,
      text: "Seen from the gauge: the gate is open and the beach is under water.",
    },
  ],
};
