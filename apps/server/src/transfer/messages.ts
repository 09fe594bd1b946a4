import { defineMessages } from "@canyon-topo/core";

export const transferMessages = defineMessages(
  {
    notJson: "Must be one canyon as a JSON object, whole on this line, in UTF-8",
    tooLong: "The line is longer than {{megabytes}} MB",
    repeatedId: "id: The same as on line {{line}}",
  },
  {
    notJson: "Doit être un seul canyon, en un objet JSON entier sur cette ligne, en UTF-8",
    tooLong: "La ligne dépasse {{megabytes}} Mo",
    repeatedId: "id: Le même qu’à la ligne {{line}}",
  },
);
