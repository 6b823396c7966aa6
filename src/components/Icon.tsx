import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import type { FontSource } from "expo-font";
import type { ReactNode } from "react";
import { icons, type IconName } from "@/constants/icons";
import { textGrowth, type ColorName } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";

// The whole family would load nine fonts at the start, and search its names for each icon.
const SolidIcon = FontAwesome6.StyledIconSet("solid");

export const iconFont: Record<string, FontSource> = SolidIcon.font;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Follows the text size setting. */
  grows?: boolean;
};

export function Icon({
  name,
  size = 20,
  color = "ink",
  grows = false,
}: Props): ReactNode {
  return (
    <SolidIcon
      aria-hidden
      // A text is a stop for VoiceOver unless it says otherwise.
      accessible={false}
      allowFontScaling={grows}
      maxFontSizeMultiplier={textGrowth.action}
      name={icons[name]}
      size={size}
      color={usePalette()[color]}
    />
  );
}
