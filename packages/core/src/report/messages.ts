import { defineMessages } from "../messages/define";

export const reportMessages = defineMessages(
  {
    visitDate: {
      future: "The visit date cannot be in the future",
      tooOld: "The visit date cannot be more than a year ago",
    },
  },
  {
    visitDate: {
      future: "La date de la sortie ne peut pas être dans le futur",
      tooOld: "La date de la sortie ne peut pas remonter à plus d’un an",
    },
  },
);
