import { Appearance } from "react-native";
import { create } from "zustand";
import { palettes, type Palette } from "@/constants/theme";

function systemPalette(): Palette {
  return palettes[Appearance.getColorScheme() === "dark" ? "dark" : "light"];
}

// One listener serves every view. With useColorScheme, a browser leaves some in the old theme.
export const usePalette: () => Palette = create<Palette>((set) => {
  Appearance.addChangeListener(() => set(systemPalette(), true));
  return systemPalette();
});
