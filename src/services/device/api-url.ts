import { z } from "zod";

/** The server's address, without a closing slash. Phones refuse plain HTTP in a release. */
export function readApiUrl(): string {
  const isRelease = process.env.NODE_ENV === "production";
  const { data } = z
    .url({ protocol: isRelease ? /^https$/ : /^https?$/ })
    .safeParse(process.env.EXPO_PUBLIC_API_URL);
  if (!data) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to the server's address, such as https://steps.example.org. A release needs https."
    );
  }
  return data.replace(/\/+$/, "");
}
