import {Column} from '../Layout/Layout';
import styles from './styles';

const Card = ({style, ...props}) => (
  <Column style={[styles.card, style]} {...props} />
);

export default Card;
