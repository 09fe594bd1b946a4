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
      needsNumber?: true | undefined;
      plural?: true | undefined;
    }
  /** A `side` is a bare "left", which gives a bank to an escape but not to an anchor. */
  | { kind: "bank" | "side"; bank: Bank }
  /** `quoted` when the field does not say all that the words do. */
  | { kind: "anchor"; anchor: Anchor; quoted?: true; countable?: true }
  | { kind: "pool"; pool: NonNullable<ObstacleInput["pool"]> }
  | { kind: "hazard"; hazard: Hazard }
  | { kind: "level"; level: NonNullable<ObstacleInput["escapeAt"]> }
  | { kind: "link"; link: Link }
  | { kind: "escape"; needsSide?: true }
  | { kind: "count"; count: number }
  | { kind: "handline" | "option" | "about" | "times" }
  /**
   * With `refers`, an obstacle named beside it is being spoken of, and not added. A `fall` names one loosely.
   * One that `divides` announces a fall's pitches, and one that `chains` makes one rappel of two. A length beside
   * a `part`, or after one that `places`, lies within its drop. Only a `harmless` one cannot warn against a jump,
   * unless it `compels` the use of a rope. `terrain` cannot warn against a downclimb.
   */
  | {
      kind: "word";
      refers?: true;
      fall?: true;
      divides?: true;
      chains?: true;
      part?: true;
      places?: true;
      harmless?: true;
      compels?: true;
      terrain?: true;
    }
  /** Beside a name, it goes to the note without making a sentence of the rest. */
  | { kind: "describing"; ordinal?: true; part?: true; harmless?: true; small?: true }
  /** What may be an obstacle but has no sure reading, such as "S5" in English. With `falls`, several rappels. */
  | { kind: "foreign"; falls?: boolean }
  /** A little word, or a `mark` that only joins. One that `measures` may lead from a name to its height. */
  | { kind: "filler"; mark?: true; measures?: true; places?: true }
  /** Something other than the drop, which a length beside it measures. `onward` makes that a distance. */
  | {
      kind: "subject";
      trailing?: true;
      onward?: true;
      setBack?: true;
      isAnchor?: true;
      water?: true;
      /** Merely naming it warns of nothing. */
      harmless?: true;
      gear?: true;
    }
  /** `absent` denies that a thing is there, while the others warn against it. */
  | { kind: "negation"; absent?: true };

type Entries = [phrases: string, meaning: Meaning][];

const named = (type: ObstacleType) => ({ kind: "name", type }) as const;
const code = (type: ObstacleType) => ({ ...named(type), code: true }) as const;
const plural = (type: ObstacleType) => ({ ...named(type), plural: true }) as const;
const count = (count: number): Meaning => ({ kind: "count", count });
const hazard = (hazard: Hazard): Meaning => ({ kind: "hazard", hazard });
const link = (link: Link): Meaning => ({ kind: "link", link });

/** Letters that mean something else, or nothing certain, in the other notation. */
const CODES: Record<Notation, Entries> = {
  fr: [
    ["c", code("rappel")],
    ["s", code("jump")],
    ["t|tob|tobo|tobog", code("slide")],
    ["d|désesc|désescal", code("downclimb")],
    ["dés", { ...code("downclimb"), needsNumber: true }],
    ["an", { kind: "anchor", anchor: "natural" }],
    ["à", { kind: "filler", places: true }],
  ],
  en: [
    ["j", code("jump")],
    ["sl", code("slide")],
    ["dc", code("downclimb")],
    ["sw", code("swim")],
    ["a|an", { kind: "filler" }],
    ["plus|continues", link("then")],
  ],
};

const SHARED: Entries = [
  ["r", { ...code("rappel"), ranked: true }],
  ["rappel|rapel|rap|abseil|ab|pitch", { ...named("rappel"), ranked: true }],
  ["cascade|casc|waterfall|falls|drop", { ...named("rappel"), ranked: true, needsNumber: true }],
  ["saut|jump", named("jump")],
  ["toboggan|tobogan|slide|waterslide", named("slide")],
  ["désescalade|downclimb|down climb|down-climb|climb down|scramble down", named("downclimb")],
  ["nage|bief|swim|swimmer", named("swim")],
  ["marche|marche en rivière|walk|hike|walking|wade|wading|boulder hopping|rock hopping", named("walk")],
  ["rappels|cascades|raps|abseils|waterfalls", plural("rappel")],
  ["sauts|jumps", plural("jump")],
  ["toboggans|tobogans|slides", plural("slide")],
  ["désescalades|downclimbs", plural("downclimb")],
  ["deux|two", count(2)],
  ["trois|three", count(3)],
  ["quatre|four", count(4)],
  ["cinq|five", count(5)],
  [
    "grand|grande|grands|grandes|gros|grosse|long|longue|" +
      "beau|bel|belle|beaux|belles|joli|jolie|jolis|jolies|glissant|glissante|technique|superbe|magnifique|sympa|facile|délicat|délicate|" +
      "finale|terminale|principale|guidé|arrosé|arrosée|ludique|incliné|inclinée|" +
      "big|large|nice|fun|great|spectacular|stunning|steep|lovely|beautiful|easy|awkward|tricky|cold|" +
      "main|compulsory|guided|wet|sloping|overhanging|free hanging|free-hanging",
    { kind: "describing", harmless: true },
  ],
  [
    "petit|petite|petits|petites|court|courte|étroit|small|little|short|narrow",
    { kind: "describing", harmless: true, small: true },
  ],
  ["sec|sèche|dry", { kind: "describing" }],
  [
    "premier|première|deuxième|second|seconde|troisième|dernier|dernière|third|next|final|another",
    { kind: "describing", ordinal: true, harmless: true },
  ],
  ["first|last", { kind: "describing", ordinal: true, part: true }],

  [
    "rg|r.g.|rive gauche|rive g|tl|rl|ldc|dcl|true left|river left|canyon left|left bank",
    { kind: "bank", bank: "left" },
  ],
  [
    "rd|r.d.|rive droite|rive d|tr|rr|rdc|dcr|true right|river right|canyon right|right bank",
    { kind: "bank", bank: "right" },
  ],
  ["gauche|left", { kind: "side", bank: "left" }],
  ["droite|right", { kind: "side", bank: "right" }],

  ["chaîne|chaînes|chaîné|relais chaîné|chain|chains|chain anchor", { kind: "anchor", anchor: "chain" }],
  ["amarrage naturel|naturel|natural|natural anchor|nat", { kind: "anchor", anchor: "natural" }],
  [
    "arbre|lunule|becquet|tree|log anchor|thread|deadman|cairn anchor|chockstone",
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
  ["mc|mcr|main courante|main-courante|hl|handline|hand line|traverse line", { kind: "handline" }],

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
    "ne pas sauter|ne plus sauter|ne sautez pas|pas de saut|saut interdit|sauts interdits|saut impossible|no jump|no jumps|no jumping|do not jump|don't jump",
    hazard("no_jump"),
  ],
  ["ne pas descendre|ne descendez pas|do not descend|don't descend", hazard("do_not_descend")],

  [
    "échappatoire|échapatoire|échap|échap.|échapp|éch|réchappe|sortie possible|sortie de secours|escape|escape route|esc|emergency exit",
    { kind: "escape" },
  ],
  ["sortie|exit", { kind: "escape", needsSide: true }],
  ["avant|en haut|au-dessus|en amont|above|before|at the top", { kind: "level", level: "above" }],
  ["après|en bas|au pied|en dessous|en aval|below|after|at the bottom", { kind: "level", level: "below" }],

  ["corde|cordes|rope|ropes|sangle|webbing", { kind: "subject", gear: true }],
  ["belay|rebelay|déviation|dévia|alt|altitude|elevation|walk around|walk off", { kind: "subject" }],
  ["vasque|marmite|pool", { kind: "subject", water: true, harmless: true }],
  ["pothole", { kind: "subject", water: true }],
  ["de corde|of rope|de profondeur|deep|away|upstream", { kind: "subject", trailing: true }],
  ["en retrait|du bord|back|from the edge|from the lip", { kind: "subject", trailing: true, setBack: true }],
  ["plus loin|further|further on|later|downstream", { kind: "subject", trailing: true, onward: true }],
  ["relais|amarrage|amarrages|anchor|anchors", { kind: "subject", isAnchor: true }],
  ["pas|non|sans|aucun|aucune|no|not|without", { kind: "negation", absent: true }],
  [
    "jamais|plus de|plus d'|interdit|interdite|impossible|déconseillé|dangereux|éviter|absent|absente|" +
      "manquant|manquante|arraché|hs|ensablé|ensablée|engravé|engravée|comblé|comblée|bouché|bouchée|obstrué|obstruée|" +
      "plus possible|déconseillée|dangereuse|mortel|mortelle|proscrire|proscrit|" +
      "never|don't|avoid|forbidden|unsafe|dangerous|missing|gone|broken|no longer|not recommended|blocked|silted|fatal",
    { kind: "negation" },
  ],
  ["possible|sautable|optional|option|?", { kind: "option" }],
  ["~|env|env.|environ|about|roughly|approximately|approx|approx.|ca", { kind: "about" }],
  ["x|*", { kind: "times" }],
  [
    "de|d'|d'une hauteur de|haut de|haute de|hauteur|fait|of|is|drops|height",
    { kind: "filler", measures: true },
  ],
  ["du|la|le|l'|un|une|en|sur|avec|depuis|the|on|off|from|with|n°", { kind: "filler" }],
  ["at", { kind: "word", places: true }],
  ["chacun|chacune|each", { kind: "foreign" }],
  [
    "plus grand|plus grande|plus haut|plus haute|plus long|max|count|longest|highest|tallest|biggest",
    { kind: "word", refers: true },
  ],
  ["fractionné|fractionnée|fractionné en|fractionnée en|split|split into", { kind: "word", divides: true }],
  [
    "enchaîner|enchaîné|enchaînée|enchaînés|enchaînées|d'un seul jet|d'une traite|même corde|" +
      "combine|combined|link|linked|together|as one|in one go|same rope|stay on rope|stay on the rope",
    { kind: "word", chains: true },
  ],
  [
    "dont|derniers|premiers|plein vide|plein gaz|fil d'araignée|surplomb|including|free|overhang",
    { kind: "word", part: true },
  ],
  [
    "ok|👍|facultatif|sonder|vérifier|sonder la vasque|vérifier la vasque|vérifier le fond|vérification du fond|belle vasque|" +
      "départ|vire|margelle|dans|les|côté|par la|très|bien|lisse|rapide|rigolo|amusant|génial|super|vert|verte|bleue|turquoise|émeraude|ronde|" +
      "eau claire|bon fond|bonne profondeur|sans difficulté|sans problème|pour finir|pour commencer|échauffement|assis|sur le dos|bras croisés|" +
      "en place|corde fixe|au soleil|pique-nique|photo|partie|partie amont|partie aval|" +
      "check depth|check the depth|check first|check depth first|into|ledge|side|very|smooth|fast|slippery|polished|straightforward|" +
      "excellent|classic|green|blue|emerald|wide|clear water|deep water|deep green|deep blue|plenty of room|to finish|warm-up|warm up|" +
      "feet first|sit down|in place|fixed rope|lunch spot|photo spot|good photo spot|section|upper section|middle section|lower section",
    { kind: "word", harmless: true },
  ],
  ["obligatoire|mandatory", { kind: "word", harmless: true, compels: true }],
  [
    "bloc|blocs|rocher|rochers|dalle|tronc|goulotte|chaos|entre|sous|le long|opposition|prises|bonnes prises|" +
      "boulder|boulders|rock|rocks|slab|log|logs|slot|chimney|between|under|over|beside|along|scramble|stem|stemming|" +
      "facing in|good holds|partner assist",
    { kind: "word", terrain: true },
  ],
  [":|#", { kind: "filler", mark: true }],
  // Phrases that hold a word from above without its meaning.
  [
    "pothole escape|keeper escape|rappel de corde|pas de vasque profonde|" +
      "rappel max|cascade max|marche d'approche|marche de retour|marche retour|drop a car|drop in|walk in|walk out|hike in|hike out",
    { kind: "word" },
  ],

  [',|;|.|-|•|·|…|"', link("comma")],
  [
    "+|&|->|puis|et|ensuite|enfin|suivi de|suivie de|suivi d'|suivie d'|" +
      "on attaque par|on commence par|on termine par|on finit par|" +
      "then|and|finally|followed by|then there is|the canyon starts with|start with|finish with",
    link("then"),
  ],
  ["/|\\", link("slash")],
  ["ou|sinon|évitable par|contournable par|or|otherwise", link("or")],
  ["=", link("equals")],
  ["(|[", link("open")],
  [")|]", link("close")],
];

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
