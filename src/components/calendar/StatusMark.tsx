import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { palettes } from "@/constants/theme";
import type { AgendaItem } from "@/db/agenda";

// Pictures are on white in both themes.
const { red, green, paper } = palettes.light;
const CROSS = "M14 14L86 86M86 14L14 86";

/** Drawn over an event's picture: a cross if it is cancelled, a tick if it is done. */
export function StatusMark({
  item,
}: {
  item: Pick<AgendaItem, "done" | "cancelled">;
}): ReactNode {
  if (!item.done && !item.cancelled) return null;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio={item.done ? "xMaxYMax" : undefined}
      style={StyleSheet.absoluteFill}
    >
      {item.done ?
        <>
          <Circle
            cx={78}
            cy={78}
            r={18}
            fill={green}
            stroke={paper}
            strokeWidth={2}
          />
          <Path
            d="M69 78l7 7l12-13"
            fill="none"
            stroke={paper}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      : <>
          <Path
            d={CROSS}
            stroke={paper}
            strokeWidth={12}
            strokeLinecap="round"
          />
          <Path d={CROSS} stroke={red} strokeWidth={7} strokeLinecap="round" />
        </>
      }
    </Svg>
  );
}
