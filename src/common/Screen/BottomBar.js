import {SafeAreaView} from 'react-native-safe-area-context';
import {Row} from '../Layout/Layout';
import styles from './styles';

/** The edges that a Screen keeps clear when a bar reaches to its bottom. */
export const ABOVE_BAR = ['top', 'left', 'right'];

const BottomBar = ({children}) => (
  <SafeAreaView edges={['bottom']} style={styles.bottomBar}>
    <Row wrap gap={12} style={[styles.column, styles.bottomActions]}>
      {children}
    </Row>
  </SafeAreaView>
);

export default BottomBar;
