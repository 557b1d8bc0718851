import {StyleSheet, Text} from 'react-native';
import {colors} from 'theme';

/** Highlights a phrase inside other text. */
const Marked = ({children}) => (
  <Text testID="marked" style={styles.marked}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  marked: {backgroundColor: colors.marker, color: colors.ink},
});

export default Marked;
