import {colors} from 'theme';
import Icon from '../Icon/Icon';
import Touch from '../Touch/Touch';
import {Caption} from '../Typography/Typography';
import styles from './styles';

/** An icon over a short label, for the rail and toolbars. `onInk` is for a dark ground. */
const ToolButton = ({icon, label, active, onInk, style, ...props}) => {
  const resting = onInk ? 'quietOnInk' : 'ink';
  const color = active ? 'card' : resting;
  return (
    <Touch
      style={[styles.centred, styles.tool, active && styles.primary, style]}
      {...props}>
      <Icon name={icon} size={22} color={colors[color]} />
      <Caption color={color} centred maxFontSizeMultiplier={1.3}>
        {label}
      </Caption>
    </Touch>
  );
};

export default ToolButton;
