import type { Ink } from "@canyon-topo/core/topo";
import type { Theme } from "@/ui/theme";

export function inksOf(palette: Theme["palette"]): Record<Ink, string> {
  const { good, caution, alarm } = palette.tone;
  return {
    ...palette.topo,
    paper: palette.background,
    text: palette.text,
    muted: palette.muted,
    faint: palette.outline,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    badge: palette.selected,
    shallows: palette.tone.water.background,
    escape: good.text,
    escapeFill: good.background,
    caution: caution.text,
    cautionFill: caution.background,
    alarm: alarm.background,
    onAlarm: alarm.text,
  };
}
