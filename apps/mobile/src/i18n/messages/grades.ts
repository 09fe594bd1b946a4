import { defineMessages } from "@canyon-topo/core";

// The thresholds are those of the French federation's scale (FFME).
export const gradeMessages = defineMessages(
  {
    title: "What the grade means",
    unknown: "The author has not graded this.",
    caveat:
      "A grade is for ordinary water and five canyoners of that level. In high water every canyon is harder.",
    scale: {
      vertical: "Rope work, from 1 to 7",
      aquatic: "Water, from 1 to 7",
      commitment: "Commitment, from I to VI",
    },
    vertical: {
      "1": "No rappel and no climbing. A rope is not normally needed.",
      "2": "Easy rappels of up to 10 m, from anchors that are easy to reach.",
      "3": "Rappels of up to 30 m in little water, ending in calm pools. Simple handlines.",
      "4": "Rappels over 30 m or in several pitches, awkward anchors, or water that can push you off balance.",
      "5": "Rappels in strong water, hanging belays, exposed climbing or ropes that are hard to pull.",
      "6": "Sustained waterfalls in very strong water, hard-to-reach belays, or landings in turbulent pools.",
      "7": "One waterfall after another in extreme water, where seeing and breathing are hard.",
    },
    aquatic: {
      "1": "Dry, or wading in calm water. You need not swim.",
      "2": "Calm swims of up to 10 m, jumps under 3 m and gentle slides.",
      "3": "Calm swims of up to 30 m, a weak current, jumps of 3 to 5 m and longer slides.",
      "4": "Long cold swims, some current, jumps over 5 m, steep slides or a siphon of up to 1 m.",
      "5": "A current that can carry a swimmer off course or hold them briefly, jumps of 8 to 10 m or a siphon of up to 2 m.",
      "6": "A strong current, with hydraulics and undercuts that can trap a swimmer.",
      "7": "Violent water that can trap a swimmer for a long time.",
    },
    commitment: {
      I: "You can get out almost anywhere. The outing takes under 2 hours.",
      II: "Up to 15 minutes to get above a flood and 30 to an escape. The outing takes 2 to 4 hours.",
      III: "Up to 30 minutes to get above a flood and an hour to an escape. The outing takes 4 to 8 hours.",
      IV: "Up to an hour to get above a flood and two to an escape. The outing takes 8 hours to a day.",
      V: "Up to 2 hours to get above a flood and four to an escape. The outing takes one or two days.",
      VI: "Over 2 hours to get above a flood and over four to an escape. The outing takes more than two days.",
    },
  },
  {
    title: "Comprendre la cotation",
    unknown: "L’auteur ne l’a pas coté.",
    caveat:
      "Une cotation vaut pour un débit ordinaire et cinq personnes de ce niveau. Avec plus d’eau, tout canyon est plus dur.",
    scale: { vertical: "Corde, de 1 à 7", aquatic: "Eau, de 1 à 7", commitment: "Engagement, de I à VI" },
    vertical: {
      "1": "Ni rappel ni escalade. La corde ne sert normalement pas.",
      "2": "Des rappels faciles, jusqu’à 10 m, sur des amarrages faciles à atteindre.",
      "3": "Des rappels peu arrosés, jusqu’à 30 m, qui finissent en eau calme. Des mains courantes simples.",
      "4": "Des rappels de plus de 30 m ou fractionnés, des amarrages malcommodes, ou une eau qui peut déséquilibrer.",
      "5": "Des rappels très arrosés, des relais suspendus, de l’escalade exposée ou une corde dure à rappeler.",
      "6": "Des cascades soutenues à très gros débit, des relais durs à atteindre, ou des arrivées en eau agitée.",
      "7": "Des cascades qui s’enchaînent sous un débit extrême, où voir et respirer devient difficile.",
    },
    aquatic: {
      "1": "Sec, ou de l’eau calme où l’on a pied. Nager n’est pas nécessaire.",
      "2": "Jusqu’à 10 m de nage tranquille, des sauts de moins de 3 m et des toboggans doux.",
      "3": "Jusqu’à 30 m de nage tranquille, peu de courant, des sauts de 3 à 5 m et des toboggans plus longs.",
      "4": "De longues nages froides, du courant, des sauts de plus de 5 m, des toboggans raides ou un siphon d’au plus 1 m.",
      "5": "Un courant qui peut dévier un nageur ou le retenir un instant, des sauts de 8 à 10 m ou un siphon d’au plus 2 m.",
      "6": "Un courant fort, avec des rappels d’eau et des drossages qui peuvent retenir un nageur.",
      "7": "Une eau violente qui peut retenir longtemps un nageur.",
    },
    commitment: {
      I: "On peut sortir presque partout. La sortie dure moins de 2 heures.",
      II: "Jusqu’à 15 minutes pour s’abriter d’une crue et 30 pour s’échapper. La sortie dure de 2 à 4 heures.",
      III: "Jusqu’à 30 minutes pour s’abriter d’une crue et une heure pour s’échapper. La sortie dure de 4 à 8 heures.",
      IV: "Jusqu’à une heure pour s’abriter d’une crue et deux pour s’échapper. La sortie dure de 8 heures à un jour.",
      V: "Jusqu’à 2 heures pour s’abriter d’une crue et quatre pour s’échapper. La sortie dure un ou deux jours.",
      VI: "Plus de 2 heures pour s’abriter d’une crue et de quatre pour s’échapper. La sortie dure plus de deux jours.",
    },
  },
);
