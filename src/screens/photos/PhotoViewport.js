import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE_PT = 60;
const CONTENT_STYLE = { flex: 1, pointerEvents: "none" };

/** Limits a translation so that the enlarged photo still covers a viewport of `length`. */
function clampTranslation(translation, length, scale) {
  "worklet";
  const maxTranslation = (length * (scale - 1)) / 2;
  return clamp(translation, -maxTranslation, maxTranslation);
}

/** A photo that a pinch or double tap enlarges. At its normal size, a swipe calls `onSwipe` with 1 or -1. */
export function PhotoViewport({ uri, label, onSwipe }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const translationX = useSharedValue(0);
  const translationY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE_PT)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => {
      translationX.set(clampTranslation(translationX.get() + event.changeX, width, scale.get()));
      translationY.set(clampTranslation(translationY.get() + event.changeY, height, scale.get()));
    })
    .onEnd((event) => {
      if (scale.get() === 1 && Math.abs(event.translationX) >= MIN_SWIPE_DISTANCE_PT) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampTranslation(translationX.get(), width, scale.get()) },
      { translateY: clampTranslation(translationY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <Animated.View style={[CONTENT_STYLE, transformStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
