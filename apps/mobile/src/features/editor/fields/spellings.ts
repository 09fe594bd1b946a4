import {
  formatDuration,
  formatPosition,
  type LatLng,
  latLngSchema,
  METRES_PER_FOOT,
  problemIn,
  readCoordinate,
  readLengthM,
  readMinutes,
  readNumber,
  type Typed,
} from "@canyon-topo/core";
import type * as z from "zod";
import { useWords } from "@/i18n/words";

/** How one kind of value is typed and shown. */
export type Spelling<Value> = {
  read(text: string): { value: Value } | { problem: string };
  write(value: Value): string;
  keypad: "decimal" | "text";
};

type Spellings = {
  /** Of a length typed with none. */
  unit: "m" | "ft";
  length(limits: z.ZodType, round?: (metres: number) => number): Spelling<number>;
  number(limits: z.ZodType): Spelling<number>;
  minutes(limits: z.ZodType): Spelling<number>;
  position: Spelling<LatLng>;
};

export function useSpellings(): Spellings {
  const { t, language, units } = useWords();
  const unit = units === "metric" ? "m" : "ft";
  // No separator of thousands, which could be read back as a decimal mark.
  const plain = (value: number): string =>
    String(Number(value.toFixed(2))).replace(".", language === "fr" ? "," : ".");

  function within<Value>(
    limits: z.ZodType,
    typed: Typed<Value>,
    adjust = (value: Value): Value => value,
  ): ReturnType<Spelling<Value>["read"]> {
    if (!typed.ok) return { problem: t(typed.message.key, typed.message.values) };
    const value = adjust(typed.value);
    const problem = problemIn(limits, value, t);
    return problem ? { problem } : { value };
  }

  return {
    unit,
    length: (limits, round) => ({
      read: (text) => within(limits, readLengthM(text, unit), round),
      write: (metres) => plain(unit === "m" ? metres : Math.round((metres / METRES_PER_FOOT) * 10) / 10),
      keypad: "decimal",
    }),
    number: (limits) => ({
      read: (text) => within(limits, readNumber(text)),
      write: plain,
      keypad: "decimal",
    }),
    minutes: (limits) => ({
      read: (text) => within(limits, readMinutes(text)),
      write: formatDuration,
      keypad: "text",
    }),
    position: {
      read: (text) => within(latLngSchema, readCoordinate(text)),
      write: formatPosition,
      keypad: "text",
    },
  };
}
