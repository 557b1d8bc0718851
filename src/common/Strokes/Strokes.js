import {Path} from 'react-native-svg';
import {svgPathOf} from 'utils/marks/strokes';

export const ROUND_NIB = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

/** Finished strokes, inside an Svg. */
const Strokes = ({strokes, size, color, opacity = 1, matrix}) => (
  <Path
    {...ROUND_NIB}
    d={svgPathOf(strokes)}
    stroke={color}
    strokeWidth={size}
    strokeOpacity={opacity}
    transform={matrix && `matrix(${matrix.join(' ')})`}
  />
);

export default Strokes;
