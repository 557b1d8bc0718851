import {View} from 'react-native';
import Svg from 'react-native-svg';
import {inkOn} from 'utils/marks/looks';
import {scaleStrokes} from 'utils/marks/strokes';
import Strokes from './Strokes';

const SHAPE = 2.5;
const NIB = 1.5;

/** A saved signature, centred in a frame whose width follows from `height` alone. */
const SignaturePreview = ({signature: {strokes, aspectRatio}, height}) => {
  const width = height * Math.min(SHAPE, aspectRatio);
  const drawn = {width, height: width / aspectRatio};
  return (
    <View aria-hidden>
      <Svg
        width={height * SHAPE}
        height={height}
        viewBox={`${-NIB} ${-NIB} ${width + 2 * NIB} ${
          drawn.height + 2 * NIB
        }`}>
        <Strokes
          strokes={scaleStrokes(strokes, drawn)}
          size={NIB}
          color={inkOn({dark: false})}
        />
      </Svg>
    </View>
  );
};

export default SignaturePreview;
