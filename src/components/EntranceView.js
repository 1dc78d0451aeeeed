import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { SPRING } from "../theme/tokens";

/** Springs its content in from an offset and scale when it mounts; change `key` to replay. It takes no `className`. */
export function EntranceView({ fromX = 0, fromY = 0, fromScale = 1, style, children }) {
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    remainingFraction.set(withSpring(0, SPRING));
  }, [remainingFraction]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 1.3 - remainingFraction.get()),
    transform: [
      { translateX: fromX * remainingFraction.get() },
      { translateY: fromY * remainingFraction.get() },
      { scale: 1 + (fromScale - 1) * remainingFraction.get() },
    ],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
