import {colors} from 'theme';
import Icon from '../Icon/Icon';
import Touch from '../Touch/Touch';
import {Body} from '../Typography/Typography';
import styles from './styles';

/** Looks like a text input, and opens somewhere else to choose its value. */
const PickerButton = ({icon, label, value, placeholder, style, ...props}) => (
  <Touch
    aria-label={label && `${label}: ${value ?? placeholder}`}
    style={[styles.box, styles.picker, style]}
    {...props}>
    <Icon name={icon} color={colors.quiet} />
    <Body color={value ? 'ink' : 'quiet'} numberOfLines={1}>
      {value ?? placeholder}
    </Body>
  </Touch>
);

export default PickerButton;
