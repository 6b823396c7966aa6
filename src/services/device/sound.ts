import { noop, once } from "es-toolkit";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import chimeFile from "@/assets/chime.wav";
import type { Sound } from "../system";

/** Mixes, because speech never ends its audio session and ducked music would stay low. */
function beatSilentSwitch(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
  });
}

// Ending the audio session after the chime would cut speech short.
const chimePlayer = once(() =>
  createAudioPlayer(chimeFile, { keepAudioSessionActive: true })
);

/** Android cannot stop what it was given while its engine started. It lists voices once that is over. */
const engineStarted = once(async () => {
  if (Platform.OS === "android") {
    await Speech.getAvailableVoicesAsync().catch(noop);
  }
});

/** Utterances queue up, so one that was overtaken while it got ready must not start. */
let latestTurn = 0;

export const sound: Sound = {
  async speak(text) {
    const turn = ++latestTurn;
    await Promise.all([Speech.stop(), beatSilentSwitch(), engineStarted()]);
    if (turn !== latestTurn) return;
    Speech.speak(text, {
      // Android takes the phone's language by itself, and misreads a tag with a region.
      language:
        Platform.OS === "android" ? undefined : getLocales()[0].languageTag,
      useApplicationAudioSession: true,
    });
  },

  stopSpeaking() {
    latestTurn++;
    return Speech.stop();
  },

  async chime() {
    await beatSilentSwitch();
    const player = chimePlayer();
    await player.seekTo(0);
    player.play();
  },
};
