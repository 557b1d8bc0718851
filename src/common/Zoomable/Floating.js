import {Row} from '../Layout/Layout';
import styles from './styles';

/** A group of buttons among a ZoomStage's controls. */
const Floating = props => <Row gap={0} style={styles.floating} {...props} />;

export default Floating;
