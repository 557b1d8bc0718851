import {StyleSheet, View} from 'react-native';
import {colors} from 'theme';

const ProgressBar = ({label, done, total}) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={total}
    aria-valuenow={done}
    style={styles.track}>
    <View style={[styles.fill, {width: `${(100 * done) / total}%`}]} />
  </View>
);

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: 4, backgroundColor: colors.line},
  fill: {
    height: 8,
    minWidth: 12,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
});

export default ProgressBar;
