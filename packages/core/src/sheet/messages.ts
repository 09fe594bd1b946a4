import { defineMessages } from "../messages/define";

export const sheetMessages = defineMessages(
  {
    emergency: "Emergency",
    emergencyElsewhere: "911 in North America",
    coordinates: "Coordinates (WGS 84)",
    unknown: "unknown",
    grade: "Grade",
    facts: "Good to know",
    description: "Description",
    print: "Print or save as PDF",
    printed: "printed {{day}}",
    notes: "Notes",
    seeNote: "Long note: see Notes, {{number}}.",
    continued: "Continues on the next side",
    range: "obstacles {{first}}–{{last}} of {{count}}",
  },
  {
    emergency: "Secours",
    emergencyElsewhere: "911 en Amérique du Nord",
    coordinates: "Coordonnées (WGS 84)",
    unknown: "inconnu",
    grade: "Cotation",
    facts: "Bon à savoir",
    description: "Description",
    print: "Imprimer ou enregistrer en PDF",
    printed: "imprimé le {{day}}",
    notes: "Notes",
    seeNote: "Note longue : voir Notes, {{number}}.",
    continued: "Suite à la page suivante",
    range: "obstacles {{first}} à {{last}} sur {{count}}",
  },
);
