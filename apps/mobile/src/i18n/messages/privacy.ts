import { defineMessages } from "@canyon-topo/core";

export const privacyMessages = defineMessages(
  {
    title: "Terms and your data",
    export: "Export my data",
    block: {
      action: "Block {{nickname}}",
      body: "You will no longer see their reports, only that a warning exists if they post one. They are not told. You can undo this under You.",
      confirm: "Block",
      done: "{{nickname}} is blocked",
      list: "Blocked people",
      nobody: "You have blocked nobody. A report’s menu blocks its author.",
      undo: "Unblock",
    },
    deletion: {
      title: "Delete my account",
      body: "Your address, nickname, reports, photos and unpublished canyons are deleted from the server at once. This cannot be undone.",
      canyons: "My published canyons",
      keep: "Leave them unsigned",
      keepHelp: "They stay in the guide, without your name.",
      delete: "Delete them",
      deleteHelp: "They leave the guide, and other people’s reports on them are hidden.",
      confirm: "Delete for good",
      done: "Your account is deleted",
    },
  },
  {
    title: "Conditions et données",
    export: "Exporter mes données",
    block: {
      action: "Bloquer {{nickname}}",
      body: "Vous ne verrez plus ses observations, seulement l’existence d’une alerte de sa part. Cette personne n’en sait rien. Vous pouvez revenir en arrière dans l’onglet Vous.",
      confirm: "Bloquer",
      done: "Vous avez bloqué {{nickname}}",
      list: "Personnes bloquées",
      nobody: "Vous n’avez bloqué personne. Le menu d’une observation permet de bloquer son auteur.",
      undo: "Débloquer",
    },
    deletion: {
      title: "Supprimer mon compte",
      body: "Votre adresse, votre pseudo, vos observations, vos photos et vos canyons non publiés sont aussitôt supprimés du serveur. C’est irréversible.",
      canyons: "Mes canyons publiés",
      keep: "Les laisser, non signés",
      keepHelp: "Ils restent dans le topo, sans votre nom.",
      delete: "Les supprimer",
      deleteHelp: "Ils quittent le topo, et les observations des autres sur ces canyons sont masquées.",
      confirm: "Supprimer définitivement",
      done: "Votre compte est supprimé",
    },
  },
);
