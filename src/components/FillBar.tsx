import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";

const GAP_PERCENT = 2;

type Props = {
  label: string;
  /** From 0 to 1. */
  share: number;
  color: ColorName;
  height?: number;
  /** Cuts the bar into this many pieces, each full or empty. */
  pieces?: number;
};

export function FillBar({
  label,
  share,
  color,
  height = 16,
  pieces = 1,
}: Props): ReactNode {
  const palette = usePalette();
  const width = (100 - GAP_PERCENT * (pieces - 1)) / pieces;
  const shape = { y: 1, height: height - 2, rx: 7 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={styles.bar}
    >
      <Svg aria-hidden width="100%" height={height}>
        {range(pieces).flatMap((piece) => {
          // Half a percent in from each end keeps the outline whole.
          const x = `${0.5 + piece * (width + GAP_PERCENT) * 0.99}%`;
          const filled = Math.min(1, Math.max(0, share * pieces - piece));
          return [
            <Rect
              key={`track ${piece}`}
              {...shape}
              x={x}
              width={`${width * 0.99}%`}
              fill={palette.well}
              stroke={palette.edge}
            />,
            <Rect
              key={`fill ${piece}`}
              {...shape}
              x={x}
              width={`${(width * 0.99 * filled).toFixed(2)}%`}
              fill={palette[color]}
              stroke={palette[color === "amber" ? "amberEdge" : color]}
            />,
          ];
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: "stretch" } });
