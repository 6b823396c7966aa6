import { useState, type ReactNode } from "react";
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const useNativeDriver = Platform.OS !== "web";

export type TouchableProps = Omit<
  PressableProps,
  "style" | "children" | "onPress"
> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress?: () => void;
};

/** Shrinks under the finger and springs back, or only dims where motion is reduced. */
export function Touchable({
  style,
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  const isStill = useReducedMotion();
  const [level] = useState(() => new Animated.Value(1));
  return (
    <AnimatedPressable
      role="button"
      onPress={() => onPress?.()}
      onPressIn={() => level.setValue(isStill ? 0.6 : 0.95)}
      onPressOut={() =>
        Animated.spring(level, {
          toValue: 1,
          speed: 40,
          useNativeDriver,
        }).start()
      }
      style={[
        isStill ? { opacity: level } : { transform: [{ scale: level }] },
        style,
      ]}
      {...rest}
    />
  );
}
