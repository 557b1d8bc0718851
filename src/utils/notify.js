import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows a short message for long enough to read it, and speaks it to screen readers. */
export const notify = message => {
  Toast.show({text1: message, visibilityTime: 2000 + 60 * message.length});
  AccessibilityInfo.announceForAccessibility(message);
};
