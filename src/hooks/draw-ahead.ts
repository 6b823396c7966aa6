import { useState } from "react";

const DISTANCE = 250;

/** Props that make a FlashList show the rows in sight before it draws any others. */
export function useDrawAhead(): { drawDistance: number; onLoad: () => void } {
  const [drawDistance, setDrawDistance] = useState(0);
  return { drawDistance, onLoad: () => setDrawDistance(DISTANCE) };
}
