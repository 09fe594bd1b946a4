import { defineMessages } from "@canyon-topo/core";

export const httpMessages = defineMessages(
  {
    notFound: "There is nothing at this address",
    malformed: "The request is malformed",
    notJson: "body: Must be JSON in UTF-8, sent as application/json",
    badCursor: "cursor: Must be the “next” of an earlier page",
    tooLarge: "The request is larger than {{megabytes}} MB",
    rateLimited: "Too many requests. Try again in {{seconds}} s",
    databaseDown: "The server cannot reach its database. Try again later",
    diskFull: "The server’s disk is full, so nothing was saved. Tell its operator",
    internal: "The server failed. Try again later",
  },
  {
    notFound: "Il n’y a rien à cette adresse",
    malformed: "La requête est mal formée",
    notJson: "body: Doit être du JSON en UTF-8, envoyé en application/json",
    badCursor: "cursor: Doit être le « next » d’une page précédente",
    tooLarge: "La requête dépasse {{megabytes}} Mo",
    rateLimited: "Trop de requêtes. Réessayez dans {{seconds}} s",
    databaseDown: "Le serveur ne peut pas joindre sa base de données. Réessayez plus tard",
    diskFull: "Le disque du serveur est plein : rien n’a été enregistré. Prévenez son administrateur",
    internal: "Le serveur a rencontré une erreur. Réessayez plus tard",
  },
);
