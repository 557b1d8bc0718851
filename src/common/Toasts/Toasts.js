import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {colors, radii} from 'theme';
import {Body} from '../Typography/Typography';

const LOOKS = {
  success: ({text1, isVisible}) =>
    isVisible && (
      <View role="status" style={styles.toast}>
        <Body color="card">{text1}</Body>
      </View>
    ),
};

const Toasts = () => (
  <Toast
    config={LOOKS}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + 88}
  />
);

const styles = StyleSheet.create({
  toast: {
    maxWidth: 480,
    marginHorizontal: 16,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colors.inkTint,
  },
});

export default Toasts;
