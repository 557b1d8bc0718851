import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import Strokes from 'common/Strokes/Strokes';
import usePen from 'common/Strokes/usePen';
import WetStroke from 'common/Strokes/WetStroke';
import {Caption} from 'common/Typography/Typography';
import useLayout from 'hooks/useLayout';
import strings from 'localization';
import {inkOn} from 'utils/marks/looks';
import {boxStrokes, scaleStrokes} from 'utils/marks/strokes';
import styles from './styles';

const NIB = {size: 3, color: inkOn({dark: false})};

const shrunkInto = (strokes, {width, height}) => {
  if (!strokes.length || !width) {
    return strokes;
  }
  const {x, y, w, h} = boxStrokes(strokes, NIB.size).box;
  const scale = Math.min(1, width / (x + w), height / (y + h));
  return scaleStrokes(strokes, {width: scale, height: scale});
};

/** The paper to sign on. `inkRef` is the view that holds only the strokes. */
const Pad = ({strokes, setStrokes, inkRef}) => {
  const {short} = useLayout();
  const pen = usePen({
    testID: 'pad-pen',
    onStroke: stroke => setStrokes(drawn => [...drawn, stroke]),
  });

  // Turning the phone upright makes the pad narrower.
  const keepInside = ({nativeEvent: {layout}}) =>
    setStrokes(drawn => shrunkInto(drawn, layout));

  return (
    <GestureDetector gesture={pen.gesture}>
      <View
        accessible
        role="img"
        aria-label={strings.signatures.pad}
        testID="signature-pad"
        style={[styles.pad, short && styles.shortPad]}
        onLayout={keepInside}>
        <View style={styles.line}>
          <Caption centred maxFontSizeMultiplier={1.4}>
            {strings.signatures.hint}
          </Caption>
        </View>
        <View ref={inkRef} collapsable={false} style={styles.ink}>
          <Svg width="100%" height="100%">
            {strokes.length > 0 && <Strokes strokes={strokes} {...NIB} />}
          </Svg>
        </View>
        <WetStroke pen={pen} {...NIB} />
      </View>
    </GestureDetector>
  );
};

export default Pad;
