import {StyleSheet, View} from 'react-native';

/** Children one under another. `grow` takes the space that is left. */
export const Column = ({gap = 0, grow, style, ...props}) => (
  <View style={[{gap}, grow && styles.grow, style]} {...props} />
);

/** Children side by side. `spread` pushes them apart; `wrap` lets large text break the row. */
export const Row = ({gap = 8, spread, wrap, style, ...props}) => (
  <Column
    gap={gap}
    style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  grow: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap'},
});
