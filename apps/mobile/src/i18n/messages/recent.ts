import { defineMessages } from "@canyon-topo/core";

export const recentMessages = defineMessages(
  {
    title: "Recent conditions",
    none: "No reports here yet",
    near: { name: "Near me", none: "Nobody has reported on a canyon within {{distance}} of you." },
    favourites: { name: "Favourites", none: "Tap the star on a canyon, and its latest report shows here." },
    where: {
      title: "Where are you?",
      body: "Your position picks the nearby canyons on this device. It is not sent.",
      action: "Use my position",
    },
  },
  {
    title: "Conditions récentes",
    none: "Aucune observation ici pour l’instant",
    near: { name: "Près de moi", none: "Personne n’a observé de canyon à moins de {{distance}} de vous." },
    favourites: {
      name: "Favoris",
      none: "Touchez l’étoile d’un canyon : sa dernière observation s’affichera ici.",
    },
    where: {
      title: "Où êtes-vous ?",
      body: "Votre position sert à choisir les canyons proches sur cet appareil. Elle n’est pas envoyée.",
      action: "Utiliser ma position",
    },
  },
);
