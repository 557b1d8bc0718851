import {Pressable, StyleSheet} from 'react-native';
import {sizes} from 'theme';

/** Whatever can be tapped: large enough for a thumb, and shows that it was pressed. */
const Touch = ({style, disabled, ...props}) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: sizes.touch, minHeight: sizes.touch},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.4},
});

export default Touch;
