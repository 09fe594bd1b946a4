import { defineMessages } from "@canyon-topo/core";

export const contributionsMessages = defineMessages(
  {
    title: "My Contributions",
    tabs: { canyons: "Canyons", reports: "Reports" },
    noReports: "No reports of yours yet",
    noReportsBody: "After an outing, write one from the canyon’s Conditions tab.",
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
    tabs: { canyons: "Canyons", reports: "Observations" },
    noReports: "Vous n’avez pas encore d’observation",
    noReportsBody: "Après une sortie, écrivez-en une depuis l’onglet Conditions du canyon.",
    add: "Ajouter un canyon",
    view: "Voir",
    empty: "Vous n’avez pas encore de canyon",
    emptyBody: "Avec votre carnet et un enregistrement GPS, il suffit de quelques minutes.",
    signedOut: "Seuls les brouillons de cet appareil sont affichés.",
    unsent: "Modifications non envoyées",
    deviceOnly: "Sur cet appareil seulement",
  },
);
