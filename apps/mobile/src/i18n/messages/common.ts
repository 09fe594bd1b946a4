import { defineMessages } from "@canyon-topo/core";

export const commonMessages = defineMessages(
  {
    back: "Back",
    close: "Close",
    cancel: "Cancel",
    save: "Save",
    edit: "Edit",
    delete: "Delete",
    retry: "Retry",
    loading: "Loading",
    unknown: "Unknown",
    yes: "Yes",
    no: "No",
    today: "today",
    yesterday: "yesterday",
    daysAgo_one: "{{count}} day ago",
    daysAgo_other: "{{count}} days ago",
    megabytes: "{{size}}\u00a0MB",
    kilobytes: "{{size}}\u00a0kB",
    lastUpdated: "Last updated {{time}}",
    date: { choose: "Choose a date", clear: "Clear the date" },
    tabs: { index: "Search", map: "Map", offline: "Offline", you: "You" },
    failure: {
      unreachable: "The server cannot be reached",
      badReply: "The server’s answer could not be read",
      damaged: "The download arrived damaged",
      newerData: "A newer version of the app saved this. Update the app to change it",
      device: "This device could not do it. Its storage may be full",
    },
    unreadable:
      "Some saved data cannot be opened by this version of the app. It has been left as it is: update the app.",
    notFound: { title: "There is nothing here", action: "Go to Search" },
    crashed: { title: "This screen failed", body: "What you saved on this device is not affected." },
    safety: {
      title: "Before you go",
      short: "Information may be out of date. Check conditions first.",
      outdated: "Information may be out of date. Floods move boulders, fill pools and tear out anchors.",
      check:
        "Check conditions, the weather and access before you enter, and every anchor and pool before you trust it.",
      judge: "This guide is written by canyoners. It never tells you that a canyon is safe: you decide.",
      accept: "I understand",
    },
  },
  {
    back: "Retour",
    close: "Fermer",
    cancel: "Annuler",
    save: "Enregistrer",
    edit: "Modifier",
    delete: "Supprimer",
    retry: "Réessayer",
    loading: "Chargement",
    unknown: "Inconnu",
    yes: "Oui",
    no: "Non",
    today: "aujourd’hui",
    yesterday: "hier",
    daysAgo_one: "il y a {{count}} jour",
    daysAgo_other: "il y a {{count}} jours",
    megabytes: "{{size}}\u00a0Mo",
    kilobytes: "{{size}}\u00a0ko",
    lastUpdated: "Dernière mise à jour : {{time}}",
    date: { choose: "Choisir une date", clear: "Effacer la date" },
    tabs: { index: "Recherche", map: "Carte", offline: "Hors ligne", you: "Vous" },
    failure: {
      unreachable: "Le serveur est injoignable",
      badReply: "La réponse du serveur est illisible",
      damaged: "Le téléchargement est arrivé endommagé",
      newerData:
        "Une version plus récente de l’application a enregistré ceci. Mettez-la à jour pour le modifier",
      device: "Cet appareil n’a pas pu le faire. Sa mémoire est peut-être pleine",
    },
    unreadable:
      "Cette version de l’application ne peut pas ouvrir certaines données. Elles sont intactes : mettez l’application à jour.",
    notFound: { title: "Il n’y a rien ici", action: "Aller à la recherche" },
    crashed: {
      title: "Cet écran a échoué",
      body: "Ce que vous avez enregistré sur cet appareil est intact.",
    },
    safety: {
      title: "Avant de partir",
      short: "Ces informations peuvent être périmées. Vérifiez les conditions.",
      outdated:
        "Ces informations peuvent être périmées. Une crue déplace les blocs, comble les vasques et arrache les amarrages.",
      check:
        "Vérifiez les conditions, la météo et l’accès avant de vous engager, puis chaque amarrage et chaque vasque avant de vous y fier.",
      judge:
        "Ce topo est écrit par des pratiquants. Il ne dit jamais qu’un canyon est sûr : c’est vous qui décidez.",
      accept: "J’ai compris",
    },
  },
);
