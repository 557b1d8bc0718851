import Touch from '../Touch/Touch';
import styles from './styles';

const TouchCard = ({selected, style, ...props}) => (
  <Touch style={[styles.card, selected && styles.selected, style]} {...props} />
);

export default TouchCard;
