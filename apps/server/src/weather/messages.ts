import { defineMessages } from "@canyon-topo/core";

export const weatherMessages = defineMessages(
  { down: "The weather is unavailable. Try again later" },
  { down: "La météo est indisponible. Réessayez plus tard" },
);
