import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** For content that keeps clear of the home bar itself: that margin goes behind the keyboard. */
const AboveKeyboard = props => (
  <KeyboardAvoidingView
    behavior="padding"
    keyboardVerticalOffset={-useSafeAreaInsets().bottom}
    {...props}
  />
);

export default AboveKeyboard;
