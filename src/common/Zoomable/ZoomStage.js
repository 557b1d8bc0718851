import {View} from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import styles from './styles';
import useZoomGestures from './useZoomGestures';

const NONE = [];
// In a lower viewport, the controls would cover what is being looked at.
const ROOM_FOR_CONTROLS = 100;

/**
 * Shows its children through a `useZoom` view. All touches go to the viewport,
 * whose points `gestures` get too. `overlay` lies over it unzoomed, and
 * `controls` float at its foot.
 */
const ZoomStage = ({
  zoom,
  gestures = NONE,
  heldBy = NONE,
  overlay,
  controls,
  children,
}) => {
  const {stage, x, y, scale, setViewport} = zoom;
  const gesture = useSimultaneousGestures(
    ...useZoomGestures(zoom, heldBy),
    ...gestures,
  );
  const placement = useAnimatedStyle(() => ({
    opacity: scale.get() ? 1 : 0,
    transform: [
      {translateX: x.get()},
      {translateY: y.get()},
      {scale: scale.get() || 1},
    ],
  }));

  // A screen that another one covers may be measured as empty.
  const measure = ({nativeEvent: {layout}}) =>
    layout.width > 0 &&
    setViewport({width: layout.width, height: layout.height});

  return (
    <View style={styles.stage}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID="viewport"
          style={styles.viewport}
          onLayout={measure}>
          {stage && (
            <Animated.View style={[styles.content, stage.content, placement]}>
              {children}
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {stage && overlay}
      {stage?.viewport.height > ROOM_FOR_CONTROLS && (
        <View style={styles.controls}>{controls}</View>
      )}
    </View>
  );
};

export default ZoomStage;
