import { defineMessages } from "@canyon-topo/core";

export const outboxMessages = defineMessages(
  {
    pending: { report: "Pending", change: "Changes pending" },
    refused: "Not accepted",
    noAuthor: "Unsigned",
    waits: {
      sending: "Saved on this device. Sending…",
      network: "{{reason}}. It is saved on this device and will be sent by itself.",
      unsigned: "Saved on this device. It needs a name before it is sent.",
      author: "Saved on this device. It is sent when {{nickname}} signs in.",
    },
    signIn: "Sign in to send",
    sendAs: "Send as {{nickname}}",
    sendNow: "Send now",
    count_one: "{{count}} report not sent yet",
    count_other: "{{count}} reports not sent yet",
    sent: "Report sent: {{name}}",
    deleted: "Report deleted: {{name}}",
    sendLater: "Report saved. It will be sent when the connection returns",
    deleteLater: "The report will be deleted when the connection returns",
    savedSignedOut: "Report saved. Sign in to send it",
    expired: "Your session has ended. Sign in to send your report",
    refusedToast: "{{name}}: {{reason}}",
    unsigned: {
      title_one: "Did you write this report?",
      title_other: "Did you write these {{count}} reports?",
      decline: "Not now",
    },
    discard: {
      action: "Discard",
      report: {
        title: "Discard this report?",
        body: "It will not be published, and its text and photos are lost.",
      },
      change: { title: "Discard these changes?", body: "The report stays as the server has it." },
    },
  },
  {
    pending: { report: "En attente", change: "Modifications en attente" },
    refused: "Refusée",
    noAuthor: "Non signée",
    waits: {
      sending: "Enregistrée sur cet appareil. Envoi…",
      network: "{{reason}}. Elle est enregistrée sur cet appareil et partira toute seule.",
      unsigned: "Enregistrée sur cet appareil. Il lui faut un nom pour partir.",
      author: "Enregistrée sur cet appareil. Elle partira quand {{nickname}} se connectera.",
    },
    signIn: "Se connecter pour l’envoyer",
    sendAs: "Envoyer au nom de {{nickname}}",
    sendNow: "Envoyer",
    count_one: "{{count}} observation à envoyer",
    count_other: "{{count}} observations à envoyer",
    sent: "Observation envoyée : {{name}}",
    deleted: "Observation supprimée : {{name}}",
    sendLater: "Observation enregistrée. Elle partira au retour du réseau",
    deleteLater: "L’observation sera supprimée au retour du réseau",
    savedSignedOut: "Observation enregistrée. Connectez-vous pour l’envoyer",
    expired: "Session expirée. Connectez-vous pour envoyer votre observation",
    refusedToast: "{{name}} : {{reason}}",
    unsigned: {
      title_one: "Avez-vous écrit cette observation ?",
      title_other: "Avez-vous écrit ces {{count}} observations ?",
      decline: "Pas maintenant",
    },
    discard: {
      action: "Abandonner",
      report: {
        title: "Abandonner cette observation ?",
        body: "Elle ne sera pas publiée ; son texte et ses photos seront perdus.",
      },
      change: {
        title: "Abandonner ces modifications ?",
        body: "L’observation reste telle qu’elle est sur le serveur.",
      },
    },
  },
);
