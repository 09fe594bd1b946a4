import { defineMessages } from "@canyon-topo/core";

export const moderationMessages = defineMessages(
  {
    flagOwn: "You cannot flag yourself or what you wrote",
    wrongAction: "The actions for this target are: {{actions}}",
    noAuthor: "This canyon is unsigned: there is nobody to ban",
    banModerator: "A moderator cannot be banned",
  },
  {
    flagOwn: "Vous ne pouvez signaler ni votre compte ni vos contributions",
    wrongAction: "Les actions possibles sur cette cible sont : {{actions}}",
    noAuthor: "Ce canyon n’est pas signé : il n’y a personne à bannir",
    banModerator: "Un membre de la modération ne peut pas être banni",
  },
);
