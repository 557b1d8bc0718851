import {KeyboardAvoidingView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import styles from './styles';

/** Keeps a screen clear of the notch, the home bar and the keyboard. */
const Screen = ({children, style, ...props}) => (
  <KeyboardAvoidingView behavior="padding" style={styles.screen}>
    <SafeAreaView style={[styles.screen, style]} {...props}>
      {children}
    </SafeAreaView>
  </KeyboardAvoidingView>
);

export default Screen;
