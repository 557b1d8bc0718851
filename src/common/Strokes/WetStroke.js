import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {ROUND_NIB} from './Strokes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The stroke that `usePen` is drawing. `scale` is a shared value that widens it. */
const WetStroke = ({pen: {path}, size, scale, color, opacity = 1}) => {
  const stroke = useAnimatedProps(() => ({
    d: path.get(),
    strokeWidth: size * (scale ? scale.get() : 1),
  }));
  return (
    <View aria-hidden style={styles.over}>
      <Svg width="100%" height="100%">
        <AnimatedPath
          {...ROUND_NIB}
          animatedProps={stroke}
          stroke={color}
          strokeOpacity={opacity}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  over: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});

export default WetStroke;
