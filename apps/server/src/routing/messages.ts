import { defineMessages } from "@canyon-topo/core";

export const routingMessages = defineMessages(
  {
    noRoute: "No road open to cars joins these two places",
    noRoadNearby: "This server knows of no road near the start or the destination",
    noGraph: "This server has no road data",
    down: "Driving directions are unavailable. Try again later",
  },
  {
    noRoute: "Aucune route ouverte aux voitures ne relie ces deux lieux",
    noRoadNearby: "Ce serveur ne connaît aucune route près du départ ou de la destination",
    noGraph: "Ce serveur n’a pas de données routières",
    down: "Les itinéraires routiers sont indisponibles. Réessayez plus tard",
  },
);
