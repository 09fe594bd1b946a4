export const LANGUAGES = ["en", "fr"] as const;
export type Language = (typeof LANGUAGES)[number];

export type MessageTree = { readonly [key: string]: string | MessageTree };
type SameKeys<Tree> = { [Key in keyof Tree]: Tree[Key] extends string ? string : SameKeys<Tree[Key]> };
export type Messages<Tree extends MessageTree = MessageTree> = { en: Tree; fr: SameKeys<Tree> };

/** One area's messages in every language. A key that French lacks is a type error. */
export function defineMessages<Tree extends MessageTree>(
  en: Tree,
  fr: NoInfer<SameKeys<Tree>>,
): Messages<Tree> {
  return { en, fr };
}

type WithoutPlural<Key extends string> = Key extends `${infer Stem}_${"one" | "other"}` ? Stem : Key;
type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? WithoutPlural<Key> : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageAreas = Record<string, { en: MessageTree; fr: object }>;

/** The dotted keys of a set of areas, such as "canyon.anchor.bolt". */
export type KeyOf<Areas extends MessageAreas> = Paths<{ [Area in keyof Areas]: Areas[Area]["en"] }>;
