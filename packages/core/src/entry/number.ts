import { METRES_PER_FOOT } from "../messages/format";
import { plainTyping, refuse, type Typed } from "./typed";

export const METRES_PER = {
  m: 1,
  km: 1000,
  ft: METRES_PER_FOOT,
  yd: 3 * METRES_PER_FOOT,
  mi: 5280 * METRES_PER_FOOT,
};
export type LengthUnit = keyof typeof METRES_PER;

const UNIT_NAMES: [LengthUnit, RegExp][] = [
  ["m", /^(m|m[eè]tres?|meters?)$/],
  ["km", /^(km|kilom[eè]tres?|kilometers?)$/],
  ["ft", /^(ft|feet|foot|pieds?|')$/],
  ["yd", /^(yds?|yards?)$/],
  ["mi", /^(mi|miles?)$/],
];

const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d{1,15}([.,]\d*)?|[.,]\d+)$/;
/** One mark groups the thousands, and another may start the decimals. */
const GROUPED = /^[1-9]\d{0,2}([ ',.])\d{3}(?:\1\d{3}){0,3}(?:(?!\1)[.,]\d+)?$/;

/** A number from zero up, with a decimal comma or point. */
export function readNumber(text: string): Typed<number> {
  const typed = plainTyping(text);
  if (THOUSANDS_OR_DECIMALS.test(typed)) return refuse("entry.ambiguousNumber");
  const grouping = GROUPED.exec(typed)?.[1];
  const digits = grouping ? typed.replaceAll(grouping, "") : typed;
  if (!PLAIN.test(digits)) return refuse("entry.number");
  return { ok: true, value: Number(digits.replace(",", ".")) };
}

export function lengthUnitNamed(word: string): LengthUnit | undefined {
  return UNIT_NAMES.find(([, names]) => names.test(word))?.[0];
}

/** Metres. A number alone is in `bareUnit`, the one that the field shows. */
export function readLengthM(text: string, bareUnit: LengthUnit): Typed<number> {
  const [, digits = "", unitName] = /^([\d ',.]*\d[.,]?) ?([a-zè']*)\.?$/.exec(plainTyping(text)) ?? [];
  const unit = unitName ? lengthUnitNamed(unitName) : bareUnit;
  if (!digits || !unit) return refuse("entry.length");
  const number = readNumber(digits);
  // To the tenth of a millimetre, which holds whole feet exactly and sheds floating-point dust.
  return number.ok ? { ok: true, value: Number((number.value * METRES_PER[unit]).toFixed(4)) } : number;
}
