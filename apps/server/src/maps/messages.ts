import { defineMessages } from "@canyon-topo/core";

export const mappingMessages = defineMessages(
  {
    sourceDown: "The server cannot read its map data. Try again later",
    cutting: "The map of this canyon is being prepared. Try again in a moment",
    noArea: "This canyon has no place or track yet, so it has no map",
    fileOutdated: "The map of this canyon has changed. Start the download again",
  },
  {
    sourceDown: "Le serveur ne peut pas lire ses données cartographiques. Réessayez plus tard",
    cutting: "La carte de ce canyon est en préparation. Réessayez dans un instant",
    noArea: "Ce canyon n’a encore ni lieu ni trace : il n’a donc pas de carte",
    fileOutdated: "La carte de ce canyon a changé. Relancez le téléchargement",
  },
);
