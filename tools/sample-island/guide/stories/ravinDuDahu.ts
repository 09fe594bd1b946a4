import type { Story } from "../story";

/** Half explored and written in French: it shows how unknowns look. */
export const ravinDuDahu: Story = {
  site: {
    streamName: "Ruisseau du Dahu",
    roadName: "Route du Dahu",
    pathName: "Sentier du Dévers",
    endM: 260,
    wallM: 55,
    shuttle: true,
  },
  guide: {
    name: "Ravin du Dahu supérieur",
    region: "Sample Island, north",
    vertical: 3,
    aquatic: 2,
    commitment: "II",
    equipment: ["Combinaison 5 mm", "Casque", "Baudrier et descendeur", "Sangles à abandonner"],
    descriptionMd: `Un ravin moussu, parcouru une seule fois. Le relevé est incomplet : une cascade n'a pas été mesurée.

## Approche
Du parking amont, suivre le sentier du Dévers jusqu'au ruisseau.

## Descente
Amarrages naturels pour l'essentiel, à vérifier un par un. Prévoir de la corde en plus.

## Retour
Quitter le lit à la fin des parois et rejoindre le parking aval.`,
    obstacles: [
      { type: "downclimb", heightM: 2, distanceFromPrevM: 70, anchor: "none" },
      {
        type: "rappel",
        heightM: 13,
        distanceFromPrevM: 160,
        anchor: "natural",
        bank: "right",
        pool: "shallow",
        note: "Gros arbre.",
      },
      { type: "rappel", note: "Cascade non mesurée, plus haute que la précédente." },
      {
        type: "slide",
        heightM: 3,
        distanceFromPrevM: 280,
        anchor: "none",
        escapeRoute: true,
        escapeNote: "Une sente de dahu, non vérifiée.",
      },
      { type: "rappel", heightM: 17, distanceFromPrevM: 190, anchor: "bolt", bank: "left" },
    ],
  },
  pois: [],
  reports: [],
};
