import { distance } from "fastest-levenshtein";

export type NearTerms = {
  add(term: string): void;
  /** Calls back with each term that is at most one edit, or two, from the word. */
  within(word: string, most: 1 | 2, found: (term: string, edits: number) => void): void;
};

/** A bit for each letter that occurs. Letters of other alphabets share bits, which only lets more through. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) % 30);
  return letters;
}

/** An edit changes the length by one at most, and brings in one letter at most, which rules out nearly every term. */
export function createNearTerms(): NearTerms {
  const byLength: { terms: string[]; letters: number[] }[] = [];
  return {
    add(term) {
      const group = byLength[term.length] ?? { terms: [], letters: [] };
      byLength[term.length] = group;
      group.terms.push(term);
      group.letters.push(lettersOf(term));
    },
    within(word, most, found) {
      const typed = lettersOf(word);
      for (let length = word.length - most; length <= word.length + most; length++) {
        const { terms = [], letters = [] } = byLength[length] ?? {};
        // The edits that make up the length cannot also take a letter away, or bring one.
        const mayLose = most - Math.max(0, length - word.length);
        const mayGain = most - Math.max(0, word.length - length);
        const [loseOne, loseTwo] = [Math.min(mayLose, 1), mayLose >> 1];
        const [gainOne, gainTwo] = [Math.min(mayGain, 1), mayGain >> 1];
        for (let at = 0; at < letters.length; at++) {
          let lost = typed & ~(letters[at] as number);
          // `x & (x - 1)` clears the lowest bit, and `x & (x - 0)` none.
          lost &= lost - loseOne;
          if ((lost & (lost - loseTwo)) !== 0) continue;
          let gained = (letters[at] as number) & ~typed;
          gained &= gained - gainOne;
          if ((gained & (gained - gainTwo)) !== 0) continue;
          const edits = distance(word, terms[at] as string);
          if (edits <= most) found(terms[at] as string, edits);
        }
      }
    },
  };
}
