import { obstacle, sampleObstacles } from "./obstacles";

/** For the sample descent, in its order. */
const NOTES = {
  en: [
    "Put wetsuits on here. The bolts are behind the big boulder, and the rope runs clean from the slab.",
    "Sit in the groove on the right and keep your elbows in. Slow in a dry summer.",
    "Take off from the lower ledge, not from the tree. A sunken log lay on the left of the pool last spring.",
    "Set the rope to water level and swim hard to the right. In high water use the deviation 6 m below the lip, which keeps you out of the jet.",
    "Slippery green rock. Face in, and use the crack on the left.",
    "A cold, dark corridor of about 60 m with nowhere to stand. Float the bags ahead of you.",
    "Not measured since the flood moved the boulders. Send the first person down on a releasable rope.",
    "A single old bolt, to be backed up from the thread beside it. The landing is knee deep and uneven.",
    "Open gravel bed with sun until the middle of the afternoon: the best place for lunch.",
    "Protect the rope at the lip. The belay is on the ledge, out of the water, and holds three people at most: do not go past it.",
    "Free hanging after the first 4 m. Pull the rope from the far side of the pool, or it jams in the crack.",
    "Small, but the pool fills with gravel after every storm.",
    "Sling round the box tree; replace it if it is faded. The jump needs a long stride to clear a shelf of rock.",
    "There is a step two thirds of the way down that has broken ankles. Lower the group if in doubt.",
    "Keep left. The whole flow passes under the jammed block on the right, and there is no air space there.",
  ],
  fr: [
    "S’équiper ici. Les points sont derrière le gros bloc, et la corde se rappelle bien depuis la dalle.",
    "S’asseoir dans la goulotte de droite, coudes rentrés. Glisse mal par un été sec.",
    "Partir de la vire inférieure et non de l’arbre. Un tronc était immergé à gauche de la vasque au printemps dernier.",
    "Régler la corde au ras de l’eau et nager fort vers la droite. Par gros débit, utiliser la déviation 6 m sous le seuil, qui écarte de la gerbe.",
    "Rocher vert très glissant. Descendre face à la paroi, par la fissure de gauche.",
    "Bief sombre et froid d’environ 60 m, sans aucun endroit où prendre pied. Pousser les sacs devant soi.",
    "Pas remesuré depuis que la crue a déplacé les blocs. Faire descendre le premier sur un système débrayable.",
    "Un seul vieux point, à doubler sur la lunule voisine. Réception irrégulière, avec de l’eau aux genoux.",
    "Lit de graviers ouvert, au soleil jusqu’en milieu d’après-midi : le meilleur endroit pour déjeuner.",
    "Protéger la corde au départ. Le relais est sur la vire, hors d’eau, et tient trois personnes au plus : attention à ne pas le dépasser.",
    "Plein vide après les 4 premiers mètres. Rappeler la corde depuis le bout de la vasque, sinon elle se coince dans la fissure.",
    "Petit, mais la vasque s’engrave après chaque orage.",
    "Sangle autour du buis, à changer si elle est décolorée. Le saut demande une bonne impulsion pour éviter une margelle.",
    "Un ressaut aux deux tiers de la pente a déjà cassé des chevilles. Dans le doute, mouliner le groupe.",
    "Rester à gauche. Tout le débit passe sous le bloc coincé de droite, sans aucune revanche d’air.",
  ],
};

const ESCAPE_NOTES = {
  en: "Climb the wooded gully to a cairned path, then follow it downstream: 25 minutes to the road.",
  fr: "Remonter le couloir boisé jusqu’à une sente cairnée, puis la suivre vers l’aval : 25 minutes jusqu’à la route.",
};

const SECTIONS = {
  en: [
    "## Approach\n\nFrom the car park by the old sawmill, cross the bridge and take the forest track that climbs behind the chapel. At the second hairpin leave it for a path with yellow marks, which rises steadily through beech woods to a ruined sheepfold. **Do not follow the marks past the sheepfold**: go level to the right, cross two dry gullies, and drop to the stream at a large cairn.",
    "## Water\n\nThe stream runs all year, and is at its best from June to September. Judge the flow from the bridge: if the flat rock under the left arch is covered, the narrows will be dangerous. The catchment is bare limestone, so a storm on the ridge reaches the gorge in under half an hour, even when the sky above you is blue.",
    "## Descent\n\nThe first part is open and playful, with clear pools and several ways out. After the long walk the walls close in, and there is no shelter from a flood until the gravel bed. The great fall is taken in two pitches.\n\n- Carry a spare sling and a rope protector.\n- The anchors in the narrows are hit by floods: look at each one.\n- Allow an hour more for a group of six.",
    "## Return\n\nLeave the stream at the canal and walk along its wall to the sluice. A steep path then goes down through terraces to the road, 300 m above the car park. The meadows are private, so keep to the path and close the gates. There is no telephone signal before the sluice.",
  ],
  fr: [
    "## Approche\n\nDu parking de l’ancienne scierie, traverser le pont et prendre la piste forestière qui monte derrière la chapelle. Au deuxième lacet, la quitter pour un sentier balisé en jaune, qui s’élève régulièrement dans la hêtraie jusqu’à une bergerie en ruine. **Ne pas suivre le balisage après la bergerie** : partir à niveau vers la droite, franchir deux ravines sèches et rejoindre le torrent à un gros cairn.",
    "## Régime\n\nLe torrent coule toute l’année, et se parcourt au mieux de juin à septembre. Juger le débit depuis le pont : si la dalle sous l’arche de gauche est recouverte, les étroits seront dangereux. Le bassin versant est un lapiaz nu, et un orage sur la crête atteint la gorge en moins d’une demi-heure, même sous un ciel bleu.",
    "## Descente\n\nLa première partie est ouverte et ludique, avec des vasques claires et plusieurs sorties. Après la longue marche les parois se resserrent, et rien n’abrite d’une crue avant le lit de graviers. La grande cascade se descend en deux longueurs.\n\n- Emporter une sangle de rechange et un protège-corde.\n- Les amarrages des étroits subissent les crues : vérifier chacun.\n- Compter une heure de plus pour un groupe de six.",
    "## Retour\n\nQuitter le torrent au canal et suivre son muret jusqu’à la vanne. Un sentier raide descend ensuite entre les terrasses jusqu’à la route, 300 m en amont du parking. Les prés sont privés : rester sur le sentier et refermer les barrières. Aucun réseau téléphonique avant la vanne.",
  ],
};

/** An invented canyon as a thorough contributor writes it: changes for `canyonBody`. */
export function fullCanyon(count, language = "en", descriptionLength = 6000) {
  const notes = NOTES[language];
  const text = `${SECTIONS[language].join("\n\n")}\n\n`;
  const whole = text.repeat(Math.ceil(descriptionLength / text.length) + 1);
  return {
    obstacles: sampleObstacles(count).map((sample, index) =>
      obstacle({
        ...sample,
        anchor: sample.anchor === "unknown" ? "bolt" : sample.anchor,
        bank: sample.bank ?? "left",
        pool: sample.pool ?? "shallow",
        note: notes[index % notes.length],
        escapeNote: sample.escapeRoute ? ESCAPE_NOTES[language] : null,
      }),
    ),
    descriptionMd: whole.slice(0, whole.indexOf(".", descriptionLength) + 1),
    access: "restricted",
    accessNote: { en: "Groups of eight at most.", fr: "Groupes de huit personnes au plus." }[language],
    accessCheckedOn: "2021-05-04",
    closedPeriod: { from: "11-01", to: "03-31" },
    damUpstream: true,
  };
}
