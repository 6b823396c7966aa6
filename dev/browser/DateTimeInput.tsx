import { useState, type ReactNode } from "react";
import { radius, size, space, typeScale } from "@/constants/theme";
import type { DateTimeInputProps } from "@/services/system";
import { usePalette } from "@/utils/use-palette";

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { well, edge, ink } = usePalette();
  // A phone's picker never answers with half a date, so the form hears only whole ones.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      required
      {...(mode === "date" && { min: "1000-01-01", max: "9999-12-31" })}
      value={unfinished ?? value}
      onChange={({ target }) => {
        setUnfinished(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setUnfinished(null)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        height: size.button,
        paddingInline: space.md,
        border: `1px solid ${edge}`,
        borderRadius: radius.cell,
        background: well,
        color: ink,
        colorScheme: "light dark",
        font: `${typeScale.body.fontSize}px -apple-system, "Segoe UI", Roboto, sans-serif`,
      }}
    />
  );
}
