const MEGABYTE = 1024 * 1024;

/** Text lengths count code points. */
export const limits = {
  title: 80,
  description: 1000,
  stepText: 500,
  steps: 100,
  stepSeconds: 2 * 60 * 60,
  durationMinutes: 1440,
  earlierVersions: 1000,
  changedDays: 5000,
  questions: 10,
  prompt: 200,
  options: 8,
  option: 200,
  textAnswer: 1000,
  displayName: 80,
  email: 254,
  phoneNumber: 32,
  password: { min: 8, max: 200 },
  futureDays: { min: 7, max: 365, initial: 30 },
  changesPerRequest: 1000,
  requestBytes: 8 * MEGABYTE,
  uploadBytes: 20 * MEGABYTE,
  uploadPixels: 64_000_000,
  pictureSide: 1600,
  pictureQuality: 0.8,
  picturesPerAccount: 20_000,
} as const;

export function inMegabytes(bytes: number): number {
  return bytes / MEGABYTE;
}
