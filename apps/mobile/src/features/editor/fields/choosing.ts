/** Pressing the chosen option again makes the answer unknown. */
export const chosenOrNone = <Value>(current: Value | null, pressed: Value): Value | null =>
  current === pressed ? null : pressed;

/** The chosen options once one is pressed, in the order in which they are offered. */
export function toggled<Value>(options: readonly Value[], chosen: readonly Value[], pressed: Value): Value[] {
  return options.filter((option) => chosen.includes(option) !== (option === pressed));
}
