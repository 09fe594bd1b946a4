import { COMMON_WORDS } from "./commonWords";
import { fold, foldedWords } from "./fold";
import { createNearTerms } from "./nearTerms";
import { createPostings } from "./postings";

/** Words are compared on this many characters, and a query on this many words, which bounds the work. */
const MAX_WORD_LENGTH = 32;
const MAX_QUERY_WORDS = 24;

/** What a typed word earns, in a name and in a region. */
const POINTS = {
  whole: [16, 10],
  start: [12, 8],
  // Every letter typed is then right, which makes it likelier than another slip.
  letterMissed: [9, 5],
  oneTypo: [7, 4],
  twoTypos: [5, 3],
} as const;
type Award = (postings: readonly number[] | undefined, points: readonly [number, number]) => void;

const OTHER_SPELLING = new Map([
  ["saint", "st"],
  ["st", "saint"],
  ["sainte", "ste"],
  ["ste", "sainte"],
]);

export type WordIndex = {
  /** How many canyons were added. They are numbered from 0 in that order. */
  readonly size: number;
  add(name: string, region: string | null): void;
  /**
   * Calls back with each canyon that matches. Its score depends on its own words and the query alone.
   * `whole`: every word is there in full. `named`: one begins a word of the name, and not just of the region.
   */
  match(
    words: readonly string[],
    typos: boolean,
    found: (slot: number, score: number, whole: boolean, named: boolean) => void,
  ): void;
};

export function queryWords(query: string): string[] {
  return foldedWords(query)
    .slice(0, MAX_QUERY_WORDS)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
}

/** Each word, and each run of joined words without its gaps: "l'Eau-Rousse" is also "leaurousse" and "eaurousse". */
function termsOf(text: string): string[] {
  const terms: string[] = [];
  for (const compound of fold(text).match(/[^ -]+(?:-[ -]*[^ -]+)*/g) ?? []) {
    let joined = "";
    for (const word of compound.includes("-") ? compound.split(/[ -]+/).reverse() : [compound]) {
      terms.push(word.slice(0, MAX_WORD_LENGTH));
      const spelling = OTHER_SPELLING.get(word);
      if (spelling) terms.push(spelling);
      const isLast = joined === "";
      joined = (word + joined).slice(0, MAX_WORD_LENGTH);
      if (!isLast) terms.push(joined);
    }
  }
  return terms;
}

/** A lone letter before another word is an article or an initial, as in "S. Martino". */
function isCommon(words: readonly string[], at: number): boolean {
  const word = words[at] as string;
  return COMMON_WORDS.has(word) || (at < words.length - 1 && /^[a-z]$/.test(word));
}

function typosAllowed(word: string): 0 | 1 | 2 {
  if (word.length < 3 || /\d/.test(word)) return 0;
  return word.length < 8 ? 1 : 2;
}

export function createWordIndex(): WordIndex {
  // A posting is twice a canyon's number, plus one when the word is in its region.
  const postings = createPostings();
  const near = createNearTerms();
  const regionTerms = new Map<string, string[]>();
  // For each word of a query, what it earns in each canyon. Kept, as zeros: making them anew costs more than a search.
  const tallies: Uint8Array[] = [];
  let size = 0;

  function post(terms: readonly string[], posting: number): void {
    for (const term of terms) if (postings.add(term, posting)) near.add(term);
  }

  function forgive(word: string, award: Award): void {
    const most = typosAllowed(word);
    if (most === 0) return;
    near.within(word, most, (term, edits) => {
      award(
        postings.of(term),
        edits > 1 ? POINTS.twoTypos : term.length > word.length ? POINTS.letterMissed : POINTS.oneTypo,
      );
    });
    for (let cut = 1; cut < word.length; cut++) {
      const [head, tail] = [word.slice(0, cut), word.slice(cut)];
      // Two letters swapped are one slip of the thumb, but two edits.
      award(postings.of(head.slice(0, -1) + tail[0] + head.slice(-1) + tail.slice(1)), POINTS.oneTypo);
      // Two words typed as one.
      award(postings.ofBoth(head, tail), POINTS.letterMissed);
    }
  }

  /** The best that one typed word earns in each canyon, and the canyons where it earns something. */
  function lookUp(
    words: readonly string[],
    at: number,
    typos: boolean,
  ): { earned: Uint8Array; slots: number[] } {
    const word = words[at] as string;
    if ((tallies[at]?.length ?? -1) < size) tallies[at] = new Uint8Array(size + (size >> 3));
    const earned = tallies[at] as Uint8Array;
    const slots: number[] = [];
    const award: Award = (list, points) => {
      for (let index = 0; list && index < list.length; index++) {
        const posting = list[index] as number;
        const slot = posting >> 1;
        const before = earned[slot] as number;
        const now = points[posting & 1] as number;
        if (before === 0) slots.push(slot);
        if (now > before) earned[slot] = now;
      }
    };
    const awardTerm = (term: string, mayGoOn: boolean): void => {
      award(postings.of(term), POINTS.whole);
      if (mayGoOn) postings.startingWith(term, (list) => award(list, POINTS.start));
    };
    const isLast = at === words.length - 1;
    const common = isCommon(words, at);
    awardTerm(word, isLast || !common);
    // A gap typed inside what the guide writes as one word.
    if (at > 0) awardTerm(words[at - 1] + word, isLast);
    if (!isLast) awardTerm(word + words[at + 1], at === words.length - 2);
    if (typos && (isLast || !common)) forgive(word, award);
    return { earned, slots };
  }

  return {
    get size() {
      return size;
    },
    add(name, region) {
      post(termsOf(name), size * 2);
      if (region !== null) {
        const terms = regionTerms.get(region) ?? termsOf(region);
        regionTerms.set(region, terms);
        post(terms, size * 2 + 1);
      }
      size++;
    },
    match(words, typos, found) {
      const allCommon = words.every((_, at) => isCommon(words, at));
      const lookups = words.map((_, at) => {
        const { earned, slots } = lookUp(words, at, typos);
        return { earned, slots, required: allCommon ? at === words.length - 1 : !isCommon(words, at) };
      });
      const [rarest] = lookups
        .filter(({ required }) => required)
        .sort((a, b) => a.slots.length - b.slots.length);
      candidates: for (const slot of rarest?.slots ?? []) {
        let score = 0;
        let whole = true;
        let named = false;
        for (const { earned, required } of lookups) {
          const points = earned[slot] as number;
          if (required && points === 0) continue candidates;
          if (required && points !== POINTS.whole[0] && points !== POINTS.whole[1]) whole = false;
          if (required && points >= POINTS.start[0]) named = true;
          score += required ? points * 8 : points;
        }
        found(slot, score, whole, named);
      }
      for (const { earned, slots } of lookups) for (const slot of slots) earned[slot] = 0;
    },
  };
}
