import Icon from '../Icon/Icon';
import Touch from '../Touch/Touch';
import styles from './styles';

const IconButton = ({icon, label, color, size = 24, style, ...props}) => (
  <Touch aria-label={label} style={[styles.centred, style]} {...props}>
    <Icon name={icon} size={size} color={color} />
  </Touch>
);

export default IconButton;
