import {memo} from 'react';
import {Text, View} from 'react-native';
import Svg from 'react-native-svg';
import Strokes from 'common/Strokes/Strokes';
import strings from 'localization';
import {centreOf, toUnits} from 'utils/marks/frames';
import {LINE_HEIGHT} from 'utils/marks/lettering';
import {lookOf} from 'utils/marks/looks';
import styles from './styles';

// Each line has room to spare, so that the platform never breaks it again.
const Lines = ({lines, width, size, color}) =>
  lines.map((line, at) => (
    <Text
      key={at}
      allowFontScaling={false}
      style={[
        styles.line,
        {
          top: at * size * LINE_HEIGHT,
          width: width * 1.2 + size,
          fontSize: size,
          lineHeight: size * LINE_HEIGHT,
          color,
        },
      ]}>
      {line}
    </Text>
  ));

const Drawing = ({strokes, width, height, size, color, opacity}) => (
  <View style={[styles.placed, {left: -size, top: -size}]}>
    <Svg width={width + 2 * size} height={height + 2 * size}>
      <Strokes
        {...{strokes, size, color, opacity}}
        matrix={[1, 0, 0, 1, size, size]}
      />
    </Svg>
  </View>
);

/** One mark in a view of its own, on paper of the given `size`. */
const Mark = ({mark, size}) => {
  const look = lookOf(mark, size);
  const {width, height} = look;
  const {x, y} = centreOf(toUnits(mark, size));
  const place = {
    left: x - width / 2,
    top: y - height / 2,
    width,
    height,
    transform: [{rotate: `${mark.turn}deg`}],
  };

  return look.lines ? (
    <View testID="text-mark" style={[styles.placed, place]}>
      <Lines {...look} />
    </View>
  ) : (
    <View
      accessible
      role="img"
      aria-label={strings.editor.drawings[mark.type]}
      style={[styles.placed, place]}>
      <Drawing {...look} />
    </View>
  );
};

export default memo(Mark);
