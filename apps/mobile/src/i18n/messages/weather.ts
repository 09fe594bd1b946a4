import { defineMessages } from "@canyon-topo/core";

export const weatherMessages = defineMessages(
  {
    title: "Rain",
    past: "Past 72 h",
    pastAsForecast: "Past 72 h, as forecast",
    next: "Next 72 h",
    atLeast: "at least {{amount}}",
    now: "Now",
    scale: "{{amount}} per 6 h",
    thunder: "Thunderstorm forecast {{time}}",
    gaps: "Grey periods are unknown, not dry.",
    upstream:
      "Modelled at the start of the canyon. Rain upstream is not covered, and can flood it under a blue sky.",
    updated: "Updated {{time}}",
    hoursOld: "{{hours}} hours old",
    daysOld: "{{days}} days old",
    credit: "Weather data by Open-Meteo.com",
    since: "Rain since",
    spoken: {
      dry: "No rain in the past or next 72 hours.",
      intro: "Rain by six hours, dry periods left out.",
      period: "From {{time}}: {{amount}}.",
      storm: "From {{time}}: {{amount}}, thunderstorm.",
    },
  },
  {
    title: "Pluie",
    past: "72 dernières heures",
    pastAsForecast: "72 dernières heures, selon la prévision",
    next: "72 prochaines heures",
    atLeast: "au moins {{amount}}",
    now: "Maintenant",
    scale: "{{amount}} en 6 h",
    thunder: "Orage prévu {{time}}",
    gaps: "Les périodes grises sont inconnues, pas sèches.",
    upstream:
      "Modélisée au départ du canyon. La pluie en amont n’est pas comptée, et peut le mettre en crue sous un ciel bleu.",
    updated: "Mise à jour : {{time}}",
    hoursOld: "Date de {{hours}} heures",
    daysOld: "Date de {{days}} jours",
    credit: "Données météo : Open-Meteo.com",
    since: "Forte pluie depuis",
    spoken: {
      dry: "Pas de pluie sur les 72 dernières ni les 72 prochaines heures.",
      intro: "Pluie par tranche de six heures, hors périodes sèches.",
      period: "À partir de {{time}} : {{amount}}.",
      storm: "À partir de {{time}} : {{amount}}, orage.",
    },
  },
);
