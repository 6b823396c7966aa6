import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "../Icon";
import { Row, type RowProps } from "../Row";

type Props = Pick<RowProps, "title" | "detail" | "icon"> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, since the system's own is a small target with a faint edge. */
export function SwitchRow({ isOn, onChange, ...row }: Props): ReactNode {
  const palette = usePalette();
  const track =
    isOn ?
      ({
        backgroundColor: palette.amber,
        borderColor: palette.amberEdge,
        alignItems: "flex-end",
      } as const)
    : { backgroundColor: palette.well, borderColor: palette.edge };
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      end={
        <View style={[styles.track, track]}>
          <View
            style={[
              styles.knob,
              { backgroundColor: isOn ? palette.onAmber : palette.edge },
            ]}
          >
            {isOn && <Icon name="done" color="amber" size={13} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 2, borderRadius: radius.pill, borderWidth: 2 },
  knob: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
