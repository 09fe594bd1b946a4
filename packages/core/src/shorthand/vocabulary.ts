import type { Anchor, Bank, Hazard, ObstacleInput, ObstacleType } from "../canyon/obstacle";
import { type Token, tokenize } from "./tokenizer";

export const NOTATIONS = ["fr", "en"] as const;
export type Notation = (typeof NOTATIONS)[number];

export type Link = "comma" | "then" | "slash" | "or" | "equals" | "open" | "close";

export type Meaning =
  | {
      kind: "name";
      type: ObstacleType;
      /** A letter or two, rather than a word that may be part of a sentence. */
      code?: true;
      /** The number after it may be its rank. */
      ranked?: true | undefined;
      /** Without a number it is only a word, as in a waterfall's name. */
      needsNumber?: true;
    }
  | { kind: "bank"; bank: Bank }
  /** `quoted` when the field does not say all that the words do. */
  | { kind: "anchor"; anchor: Anchor; quoted?: true; countable?: true }
  | { kind: "pool"; pool: NonNullable<ObstacleInput["pool"]> }
  | { kind: "hazard"; hazard: Hazard }
  | { kind: "level"; level: NonNullable<ObstacleInput["escapeAt"]> }
  | { kind: "link"; link: Link }
  | { kind: "handline" | "escape" | "option" | "about" | "times" | "word" }
  /** A little word, or a `mark` that only joins. */
  | { kind: "filler"; mark?: true }
  /** Something other than the drop, which a length beside it measures. */
  | { kind: "subject"; trailing?: true; isAnchor?: true }
  /** `absent` denies that a thing is there, while the others warn against it. */
  | { kind: "negation"; absent?: true };

type Entries = [phrases: string, meaning: Meaning][];

const named = (type: ObstacleType) => ({ kind: "name", type }) as const;
const code = (type: ObstacleType) => ({ ...named(type), code: true }) as const;
const hazard = (hazard: Hazard): Meaning => ({ kind: "hazard", hazard });
const link = (link: Link): Meaning => ({ kind: "link", link });

/** Letters that mean something else, or nothing certain, in the other notation. */
const CODES: Record<Notation, Entries> = {
  fr: [
    ["c", code("rappel")],
    ["s", code("jump")],
    ["t|tob", code("slide")],
    ["d|désesc", code("downclimb")],
    ["dés", { ...code("downclimb"), needsNumber: true }],
    ["an", { kind: "anchor", anchor: "natural" }],
  ],
  en: [
    ["j", code("jump")],
    ["sl", code("slide")],
    ["dc", code("downclimb")],
    ["sw", code("swim")],
    ["an", { kind: "filler" }],
  ],
};

const SHARED: Entries = [
  ["r", { ...code("rappel"), ranked: true }],
  ["rappel|rap|abseil|ab|pitch", { ...named("rappel"), ranked: true }],
  ["cascade|waterfall|drop", { ...named("rappel"), ranked: true, needsNumber: true }],
  ["saut|jump", named("jump")],
  ["toboggan|tobogan|slide", named("slide")],
  ["désescalade|downclimb|down climb|down-climb|climb down", named("downclimb")],
  ["nage|swim|swimmer", named("swim")],
  ["marche|walk|hike|walking", named("walk")],

  [
    "rg|r.g.|rive gauche|tl|rl|ldc|dcl|true left|river left|canyon left|left bank",
    { kind: "bank", bank: "left" },
  ],
  [
    "rd|r.d.|rive droite|tr|rr|rdc|dcr|true right|river right|canyon right|right bank",
    { kind: "bank", bank: "right" },
  ],

  ["chaîne|chaînes|chaîné|relais chaîné|chain|chains|chain anchor", { kind: "anchor", anchor: "chain" }],
  ["amarrage naturel|naturel|natural|natural anchor|nat", { kind: "anchor", anchor: "natural" }],
  [
    "arbre|lunule|becquet|tree|thread|deadman|cairn anchor|chockstone",
    { kind: "anchor", anchor: "natural", quoted: true },
  ],
  ["monopoint|mono-point|mono point|single bolt|one bolt|un point", { kind: "anchor", anchor: "bolt" }],
  [
    "double bolt|double bolts|two bolts|deux points|double amarrage|amarrage double|double point",
    { kind: "anchor", anchor: "double_bolt" },
  ],
  [
    "bolt|bolts|point|points|pt|pts|spit|spits|broche|broches|goujon|goujons|plaquette|plaquettes",
    { kind: "anchor", anchor: "unknown", quoted: true, countable: true },
  ],
  ["no anchor|sans amarrage|pas d'amarrage|non équipé|non équipée", { kind: "anchor", anchor: "none" }],
  ["mc|main courante|main-courante|hl|handline|hand line|traverse line", { kind: "handline" }],

  ["vasque profonde|deep pool", { kind: "pool", pool: "deep" }],
  ["vasque peu profonde|shallow pool", { kind: "pool", pool: "shallow" }],
  ["pas de vasque|sans vasque|no pool|dry landing", { kind: "pool", pool: "none" }],
  ["siphon|siphons|syphon|sump|sieve", hazard("siphon")],
  ["rappel d'eau|mouvement d'eau|mouvements d'eau|hydraulic|hydraulics|stopper", hazard("hydraulic")],
  ["drossage|undercut", hazard("undercut")],
  ["chute de pierres|chutes de pierres|rockfall|rock fall|loose rock|loose rocks", hazard("rockfall")],
  [
    "frottement|frottements|arête vive|arête coupante|sharp edge|sharp edges|sharp lip|rope rub",
    hazard("sharp_edge"),
  ],
  [
    "ne pas sauter|ne sautez pas|pas de saut|saut interdit|saut impossible|no jump|no jumping|do not jump|don't jump",
    hazard("no_jump"),
  ],
  ["ne pas descendre|ne descendez pas|do not descend|don't descend", hazard("do_not_descend")],

  [
    "échappatoire|échapatoire|échap|échap.|échapp|éch|sortie possible|sortie de secours|escape|escape route|esc|emergency exit",
    { kind: "escape" },
  ],
  ["avant|en haut|au-dessus|en amont|above|before|at the top", { kind: "level", level: "above" }],
  ["après|en bas|au pied|en dessous|en aval|below|after|at the bottom", { kind: "level", level: "below" }],

  [
    "corde|cordes|rope|ropes|sangle|webbing|belay|rebelay|déviation|vasque|bief|pool|" +
      "alt|altitude|elevation|walk around|walk off",
    { kind: "subject" },
  ],
  [
    "de corde|of rope|de profondeur|deep|plus loin|further|later|back|away|upstream|downstream",
    { kind: "subject", trailing: true },
  ],
  ["relais|amarrage|amarrages|anchor|anchors", { kind: "subject", isAnchor: true }],
  ["pas|non|sans|aucun|aucune|no|not|without", { kind: "negation", absent: true }],
  [
    "jamais|plus de|plus d'|interdit|interdite|impossible|déconseillé|dangereux|éviter|absent|absente|" +
      "manquant|manquante|arraché|hs|ensablé|never|don't|avoid|forbidden|unsafe|dangerous|missing|gone|broken",
    { kind: "negation" },
  ],
  ["possible|sautable|optional|option|?", { kind: "option" }],
  ["~|env|env.|environ|about|approx|approx.|ca", { kind: "about" }],
  ["x|*", { kind: "times" }],
  ["de|d'|du|la|le|l'|un|une|en|sur|avec|depuis|a|the|of|on|off|from|with|n°", { kind: "filler" }],
  [":|#", { kind: "filler", mark: true }],
  // Phrases that hold a word from above without its meaning.
  [
    "pothole escape|keeper escape|rappel de corde|pas de vasque profonde|" +
      "plus grande cascade|plus grand rappel|rappel max|cascade max|longest rappel|longest rap|max rappel",
    { kind: "word" },
  ],

  [',|;|.|-|•|·|…|"', link("comma")],
  ["+|&|->|puis|et|ensuite|suivi de|suivie de|suivi d'|suivie d'|then|and|followed by", link("then")],
  ["/|\\", link("slash")],
  ["ou|or", link("or")],
  ["=", link("equals")],
  ["(|[", link("open")],
  [")|]", link("close")],
];

export const COUNT_WORDS = new Map(
  Object.entries({ deux: 2, trois: 3, quatre: 4, cinq: 5, two: 2, three: 3, four: 4, five: 5 }),
);
export const PLURALS = new Map(
  Object.entries<ObstacleType>({
    rappels: "rappel",
    cascades: "rappel",
    raps: "rappel",
    abseils: "rappel",
    sauts: "jump",
    jumps: "jump",
    toboggans: "slide",
    slides: "slide",
  }),
);

export type Phrase = { keys: string[]; meaning: Meaning };

/** Phrases by their first word, the longest first. */
function indexPhrases(notation: Notation): Map<string, Phrase[]> {
  const phrases = [...CODES[notation], ...SHARED].flatMap(([texts, meaning]) =>
    tokenize(texts.replaceAll("|", "\n")).map((line) => ({ keys: line.map(({ key }) => key), meaning })),
  );
  phrases.push({ keys: ["|"], meaning: link("comma") });
  const index = new Map<string, Phrase[]>();
  for (const phrase of phrases.sort((a, b) => b.keys.length - a.keys.length)) {
    const [first = ""] = phrase.keys;
    index.set(first, [...(index.get(first) ?? []), phrase]);
  }
  return index;
}

const indexes: Partial<Record<Notation, Map<string, Phrase[]>>> = {};

export function phraseAt(tokens: readonly Token[], at: number, notation: Notation): Phrase | undefined {
  indexes[notation] ??= indexPhrases(notation);
  return indexes[notation]
    .get(tokens[at]?.key ?? "")
    ?.find(({ keys }) => keys.every((key, offset) => tokens[at + offset]?.key === key));
}
