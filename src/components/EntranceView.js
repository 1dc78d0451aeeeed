import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { SPRING } from "../theme/tokens";

/** Springs its content in from an offset and scale when it mounts; change `key` to replay. It takes no `className`. */
export function EntranceView({ fromX = 0, fromY = 0, fromScale = 1, style, children }) {
  const remaining = useSharedValue(1);

  useEffect(() => {
    remaining.set(withSpring(0, SPRING));
  }, [remaining]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 1.3 - remaining.get()),
    transform: [
      { translateX: fromX * remaining.get() },
      { translateY: fromY * remaining.get() },
      { scale: 1 + (fromScale - 1) * remaining.get() },
    ],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
