import type { FlashListProps } from "@shopify/flash-list";
import { useState } from "react";

const DISTANCE = 250;

/** By default a list draws and measures its first rows two at a time. */
const overrideProps = { initialDrawBatchSize: 10 };

type Props = Pick<
  FlashListProps<unknown>,
  "overrideProps" | "drawDistance" | "onLoad"
>;

/** Props that make a FlashList show the rows in sight before it draws any others. */
export function useDrawAhead(): Props {
  const [drawDistance, setDrawDistance] = useState(0);
  return {
    overrideProps,
    drawDistance,
    onLoad: () => setDrawDistance(DISTANCE),
  };
}
