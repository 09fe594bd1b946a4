const BEEPS_HZ = [1760, 2350, 1760, 2350, 1760, 2350];
const BEEP_S = 0.21;

let audio: AudioContext | undefined;

const resume = (): void => void audio?.resume();

/** A browser stays mute until a tap: this one, or after a reload the next. */
export async function prepareSound(): Promise<void> {
  audio ??= new AudioContext();
  window.addEventListener("click", resume, { capture: true });
  resume();
}

export async function soundAlarm(): Promise<void> {
  // Safari cannot vibrate.
  navigator.vibrate?.([600, 200, 600, 200, 600]);
  // Beeps given to a mute context would sound later, when they mean nothing.
  if (audio?.state !== "running") return;
  for (const [index, frequency] of BEEPS_HZ.entries()) {
    const beep = new OscillatorNode(audio, { frequency });
    beep.connect(audio.destination);
    beep.start(audio.currentTime + index * BEEP_S);
    beep.stop(audio.currentTime + (index + 0.75) * BEEP_S);
  }
}
