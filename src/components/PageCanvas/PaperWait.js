import {View} from 'react-native';
import Waiting from 'common/Message/Waiting';
import styles from './styles';

/** Lies over the viewport until the page's picture is there. */
const PaperWait = ({paper: {picture, error, retry}}) =>
  !picture && (
    <View style={[styles.cover, error && styles.failed]}>
      <Waiting error={error} onRetry={retry} />
    </View>
  );

export default PaperWait;
