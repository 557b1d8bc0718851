import {ActivityIndicator} from 'react-native';
import {colors} from 'theme';
import Icon from '../Icon/Icon';
import Touch from '../Touch/Touch';
import {Label} from '../Typography/Typography';
import styles from './styles';

const TEXT_COLORS = {
  primary: 'card',
  danger: 'card',
  outline: 'ink',
  link: 'accent',
};

const Button = ({
  label,
  icon,
  kind = 'primary',
  busy,
  disabled,
  grow,
  style,
  ...props
}) => {
  const color = TEXT_COLORS[kind];
  return (
    <Touch
      disabled={disabled || busy}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
      {...props}>
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={colors[color]} />
      )}
      <Label color={color} centred>
        {label}
      </Label>
    </Touch>
  );
};

export default Button;
