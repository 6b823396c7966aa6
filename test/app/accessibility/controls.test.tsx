// What only a phone has: a keyboard, and iOS's rule of one Modal at a time.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import {
  DeviceEventEmitter,
  Dimensions,
  Modal,
  Platform,
  Text,
} from "react-native";
import { Overlay } from "@/components/Overlay";
import { Stage } from "@/components/Stage";
import { i18n } from "@/i18n/i18n";

test.each([
  ["portrait", { width: 390, height: 844 }, ["Question", "Answer", "Next"]],
  ["landscape", { width: 844, height: 390 }, ["Question", "Answer"]],
])("the keyboard leaves an answer room in %s", (_, size, whileTyping) => {
  Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } });
  render(
    <I18nextProvider i18n={i18n}>
      <Stage
        top={<Text>Progress</Text>}
        lead={<Text>Question</Text>}
        footer={<Text>Next</Text>}
      >
        <Text>Answer</Text>
      </Stage>
    </I18nextProvider>
  );
  const shown = () => screen.getAllByText(/./).map((t) => t.props.children);

  act(() => DeviceEventEmitter.emit("keyboardDidShow", {}));
  expect(shown()).toEqual(whileTyping);
  act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
  expect(shown().sort()).toEqual(["Answer", "Next", "Progress", "Question"]);
});

test("a dialog over a sheet is no second Modal on iOS, and closes alone", () => {
  const closeSheet = jest.fn();
  const closeDialog = jest.fn();
  render(
    <>
      <Overlay label="Sheet" onClose={closeSheet} />
      <Overlay topmost label="Dialog" onClose={closeDialog}>
        <Text>That did not work</Text>
      </Overlay>
    </>
  );
  const isIos = Platform.OS === "ios";
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(isIos ? 1 : 2);

  fireEvent(
    screen.getByText("That did not work"),
    isIos ? "accessibilityEscape" : "requestClose"
  );
  expect(closeDialog).toHaveBeenCalledTimes(1);
  expect(closeSheet).not.toHaveBeenCalled();
});
