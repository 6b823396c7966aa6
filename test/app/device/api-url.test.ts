import { readApiUrl } from "@/services/device/api-url";

const original = { ...process.env };

function read(address, mode) {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: address, NODE_ENV: mode });
  return readApiUrl();
}

afterEach(() => {
  Object.assign(process.env, original);
});

test.each([
  [" https://steps.example.org/ ", "production", "https://steps.example.org"],
  ["https://example.org/steps", "production", "https://example.org/steps"],
  ["http://192.168.1.20:3000", "development", "http://192.168.1.20:3000"],
])("%j is accepted in %s", (address, mode, expected) => {
  expect(read(address, mode)).toBe(expected);
});

test.each([
  ["", "development"],
  ["steps.example.org", "development"],
  ["http://steps.example.org", "production"],
])("%j is refused in %s, naming the setting", (address, mode) => {
  expect(() => read(address, mode)).toThrow("EXPO_PUBLIC_API_URL");
});
