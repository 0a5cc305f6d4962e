import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const LARGEST_ZOOM = 5;

/** Pinch to zoom and drag to move, to read the small print of a photographed letter. */
export function Zoomable({ children }: { children: ReactNode }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  function move(zoomBy: number, byX: number, byY: number) {
    'worklet';
    const zoom = clamp(view.get().zoom * zoomBy, 1, LARGEST_ZOOM);
    const slackX = (size.get().width * (zoom - 1)) / 2;
    const slackY = (size.get().height * (zoom - 1)) / 2;
    view.set({
      zoom,
      x: clamp(view.get().x + byX, -slackX, slackX),
      y: clamp(view.get().y + byY, -slackY, slackY),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
  );
  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: view.get().x },
      { translateY: view.get().y },
      { scale: view.get().zoom },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, placement]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
