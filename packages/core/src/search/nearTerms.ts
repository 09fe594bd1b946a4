import { distance } from "fastest-levenshtein";

type Found = (term: string, edits: number) => void;

type NearTerms = {
  add(term: string): void;
  /** Calls back, once or more, with each term that is at most one edit, or two, from the word. */
  within(word: string, most: 1 | 2, found: Found): void;
};

/** Terms of one length that have a piece in common, each with its letters. */
type Group = { length: number; terms: string[]; letters: number[] };

const [FIRST, MIDDLE, LAST] = [0, 1, 2];
const pieceWidth = (length: number): number => Math.min(2, Math.floor(length / 3));
const middleOf = (length: number): number => (length - pieceWidth(length)) >> 1;

/** The group of terms of this length whose first, middle or last piece is what the text has at `from`. */
function groupKey(length: number, piece: number, text: string, from: number): number {
  let key = 0;
  for (let at = pieceWidth(length) - 1; at >= 0; at--) key = key * 32 + (text.charCodeAt(from + at) & 31);
  return (length * 3 + piece) * 1024 + key;
}

/** A bit for each letter that occurs. Letters of other alphabets share bits, which only lets more through. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) % 30);
  return letters;
}

/** An edit takes away one letter at most, and brings in one at most, which spares measuring nearly every term. */
function measure({ length, terms, letters }: Group, word: string, most: number, found: Found): void {
  const typed = lettersOf(word);
  const longerBy = length - word.length;
  // The edits that make up the length cannot also take a letter away, or bring one.
  const mayLose = most - Math.max(0, longerBy);
  const mayGain = most - Math.max(0, -longerBy);
  const loseOne = Math.min(mayLose, 1);
  const gainOne = Math.min(mayGain, 1);
  for (let at = 0; at < letters.length; at++) {
    let lost = typed & ~(letters[at] as number);
    // `x & (x - 1)` clears the lowest bit, and `x & (x - 0)` none.
    lost &= lost - loseOne;
    if ((lost & (lost - (mayLose >> 1))) !== 0) continue;
    let gained = (letters[at] as number) & ~typed;
    gained &= gained - gainOne;
    if ((gained & (gained - (mayGain >> 1))) !== 0) continue;
    const edits = distance(word, terms[at] as string);
    if (edits <= most) found(terms[at] as string, edits);
  }
}

/** Each term is filed under three pieces of itself, of which two edits cannot spoil more than two. */
export function createNearTerms(): NearTerms {
  const groups = new Map<number, Group>();
  return {
    add(term) {
      const { length } = term;
      const letters = lettersOf(term);
      [0, middleOf(length), length - pieceWidth(length)].forEach((from, piece) => {
        const key = groupKey(length, piece, term, from);
        const group = groups.get(key);
        if (!group) groups.set(key, { length, terms: [term], letters: [letters] });
        group?.terms.push(term);
        group?.letters.push(letters);
      });
    },
    within(word, most, found) {
      for (let length = Math.max(1, word.length - most); length <= word.length + most; length++) {
        const tryPiece = (piece: number, from: number): void => {
          const group = groups.get(groupKey(length, piece, word, from));
          if (group) measure(group, word, most, found);
        };
        tryPiece(FIRST, 0);
        tryPiece(LAST, word.length - pieceWidth(length));
        // With an edit at each end, the middle has moved by one letter at most.
        if (most === 2) for (const shift of [-1, 0, 1]) tryPiece(MIDDLE, middleOf(length) + shift);
      }
    },
  };
}
