import { defineMessages } from "@canyon-topo/core";

export const contributionsMessages = defineMessages(
  {
    title: "My Contributions",
    add: "Add a canyon",
    view: "View",
    empty: "No canyons of yours yet",
    emptyBody: "With your notebook and a GPS recording, one takes a few minutes.",
    signedOut: "Only this device’s drafts are shown.",
    unsent: "Changes not sent",
    deviceOnly: "Only on this device",
  },
  {
    title: "Mes contributions",
    add: "Ajouter un canyon",
    view: "Voir",
    empty: "Vous n’avez pas encore de canyon",
    emptyBody: "Avec votre carnet et un enregistrement GPS, il suffit de quelques minutes.",
    signedOut: "Seuls les brouillons de cet appareil sont affichés.",
    unsent: "Modifications non envoyées",
    deviceOnly: "Sur cet appareil seulement",
  },
);
