import {StyleSheet} from 'react-native';
import {colors, fonts, radii} from 'theme';
import Touch from '../Touch/Touch';
import {Note} from '../Typography/Typography';

/** One of several choices: a `tab` or a `radio`. */
const Pill = ({label, selected, role = 'radio', ...props}) => (
  <Touch
    role={role}
    {...{[role === 'tab' ? 'aria-selected' : 'aria-checked']: selected}}
    style={[styles.pill, selected && styles.selected]}
    {...props}>
    <Note style={selected && styles.selectedText}>{label}</Note>
  </Touch>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accent},
  selectedText: {color: colors.card, fontFamily: fonts.medium},
});

export default Pill;
