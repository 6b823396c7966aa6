import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { sound } from "@/services/device/sound";

jest.mock("expo-speech");
jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "sv-SE" }],
}));

const speech = jest.mocked(Speech);
let muted;
let heard;

// A phone whose silent switch is on, and which queues what it is given to say.
beforeEach(() => {
  muted = true;
  heard = [];
  jest.mocked(setAudioModeAsync).mockImplementation(async (mode) => {
    muted = !mode.playsInSilentMode;
  });
  speech.getAvailableVoicesAsync.mockResolvedValue([]);
  speech.speak.mockImplementation((text) => muted || heard.push(text));
  speech.stop.mockImplementation(async () => {
    heard = [];
  });
});

test("speech is heard despite the silent switch, in the phone's language", async () => {
  await sound.speak("Borsta tänderna");
  expect(heard).toEqual(["Borsta tänderna"]);
  expect(speech.speak.mock.lastCall[1].language).toBe(
    Platform.select({ ios: "sv-SE" })
  );
});

test("of several quick steps only the last is spoken", async () => {
  await sound.speak("One");
  await Promise.all([sound.speak("Two"), sound.speak("Three")]);
  expect(heard).toEqual(["Three"]);
});

test("stopping also stops speech that has not begun", async () => {
  await Promise.all([sound.speak("One"), sound.stopSpeaking()]);
  expect(heard).toEqual([]);
});

test("the chime plays from its start every time", async () => {
  let atEnd = false;
  jest.mocked(createAudioPlayer).mockReturnValueOnce({
    async seekTo() {
      atEnd = false;
    },
    play() {
      if (!muted && !atEnd) heard.push("chime");
      atEnd = true;
    },
  });
  await sound.chime();
  await sound.chime();
  expect(heard).toEqual(["chime", "chime"]);
});
