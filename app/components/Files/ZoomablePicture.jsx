// A picture in hand that can be pinched, dragged and double-tapped. `ref` offers `zoomBy(factor)`.
import { Image } from 'expo-image';
import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { clampZoom } from './zoom';

const DOUBLE_TAP_ZOOM = 2.5;

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });

export default function ZoomablePicture({ ref, file, onError }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  const adjust = (factor, moveX, moveY) => {
    'worklet';

    const { zoom: before, x, y } = view.get();
    const zoom = clampZoom(before * factor);
    const reachX = (frame.get().width * (zoom - 1)) / 2;
    const reachY = (frame.get().height * (zoom - 1)) / 2;
    view.set({
      zoom,
      x: clamp((x * zoom) / before + moveX, -reachX, reachX),
      y: clamp((y * zoom) / before + moveY, -reachY, reachY),
    });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => adjust(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => adjust(view.get().zoom > 1 ? 0 : DOUBLE_TAP_ZOOM, 0, 0)),
  );
  const placement = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  useImperativeHandle(ref, () => ({ zoomBy: (factor) => adjust(factor, 0, 0) }));

  return (
    // A modal is outside the app's own gesture root on Android.
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) =>
            frame.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[styles.fill, placement]}>
            <Image
              source={file.uri}
              alt={file.name}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              draggable={false}
              onError={() => onError()}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
