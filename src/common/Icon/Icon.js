import icons from 'assets/icons';
import {colors} from 'theme';

const KEEPS_SIZE = {flexShrink: 0};

const Icon = ({name, size = 20, color = colors.ink}) => {
  const Drawing = icons[name];
  return (
    <Drawing
      width={size}
      height={size}
      color={color}
      strokeWidth={1.8}
      style={KEEPS_SIZE}
      aria-hidden
    />
  );
};

export default Icon;
