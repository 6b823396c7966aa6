import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock")
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);

// Node has these, and the Hermes of React Native 0.86 does not.
const missingInHermes = [
  [
    Intl,
    "RelativeTimeFormat ListFormat Segmenter PluralRules DisplayNames DurationFormat Locale supportedValuesOf",
  ],
  [Array.prototype, "toSorted"],
  [Array, "fromAsync"],
  [Object, "groupBy"],
  [Map, "groupBy"],
];
for (const [holder, names] of missingInHermes)
  for (const name of names.split(" ")) delete holder[name];
