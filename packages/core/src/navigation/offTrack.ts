export const OFF_TRACK_M = 50;
const WARN_AFTER_MS = 30_000;
const BACK_ON_TRACK_M = 40;
const CLEAR_AFTER_MS = 5000;
const WEAK_ACCURACY_M = 50;
const WEAK_AFTER_MS = 60_000;

export type OffTrackEvent =
  { type: "fix"; time: number; offM: number; accuracyM: number | null } | { type: "tick"; time: number };

export type OffTrack = {
  warning: boolean;
  /** The latest fix was too vague to use, or none has come for a minute. */
  weak: boolean;
  /** When the count began. */
  farSince: number | null;
  /** Since when every fix has been close to the track. */
  nearSince: number | null;
  isFar: boolean;
  /** The time of the latest fix, or of the first event. */
  heardAt: number | null;
};

export const ON_TRACK: OffTrack = {
  warning: false,
  weak: false,
  farSince: null,
  nearSince: null,
  isFar: false,
  heardAt: null,
};

/** Too vague or too old to say where someone is, where there is no track to hold it against. */
export function isWeak(fix: { accuracyM: number | null; time: number }, now: number): boolean {
  return (fix.accuracyM ?? 0) > WEAK_ACCURACY_M || now - fix.time >= WEAK_AFTER_MS;
}

/** A vague fix still tells something when all of its circle of error lies off the track. */
export function isUsable(offM: number, accuracyM: number | null): boolean {
  return accuracyM === null || accuracyM <= WEAK_ACCURACY_M || offM - accuracyM > OFF_TRACK_M;
}

export function reduceOffTrack(before: OffTrack, event: OffTrackEvent): OffTrack {
  const { time } = event;
  // Settled first, so that the outcome is the same where timers sleep and no tick comes between two fixes.
  const isBack = before.nearSince !== null && time - before.nearSince >= CLEAR_AFTER_MS;
  const state = isBack ? { ...before, warning: false, farSince: null } : { ...before };

  if (event.type === "tick") {
    state.heardAt ??= time;
    state.weak ||= time - state.heardAt >= WEAK_AFTER_MS;
  } else {
    state.heardAt = time;
    state.weak = !isUsable(event.offM, event.accuracyM);
    if (!state.weak) {
      state.isFar = event.offM > OFF_TRACK_M;
      state.nearSince = event.offM < BACK_ON_TRACK_M ? (state.nearSince ?? time) : null;
      if (state.isFar) state.farSince ??= time;
    }
  }
  state.warning ||= state.isFar && state.farSince !== null && time - state.farSince >= WARN_AFTER_MS;
  return state;
}
