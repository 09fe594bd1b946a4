import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

let player: AudioPlayer | undefined;

/** Lets the alarm and speech be heard from a pocket: screen locked, ringer silent, over any music. */
export async function prepareSound(): Promise<void> {
  player ??= createAudioPlayer(require("../../assets/alarm.wav"));
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "mixWithOthers",
  });
}

export async function soundAlarm(): Promise<void> {
  Vibration.vibrate([0, 600, 200, 600, 200, 600]);
  await prepareSound();
  await player?.seekTo(0);
  player?.play();
}
