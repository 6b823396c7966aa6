import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import type { ReactNode } from "react";
import { icons, type IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 20, color = "ink" }: Props): ReactNode {
  return (
    <FontAwesome6
      aria-hidden
      solid
      name={icons[name]}
      size={size}
      color={usePalette()[color]}
    />
  );
}
