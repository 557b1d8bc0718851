import {SafeAreaView} from 'react-native-safe-area-context';
import AboveKeyboard from './AboveKeyboard';
import styles from './styles';

/** Keeps a screen clear of the notch, the home bar and the keyboard. */
const Screen = ({children, style, ...props}) => (
  <AboveKeyboard style={styles.screen}>
    <SafeAreaView style={[styles.screen, style]} {...props}>
      {children}
    </SafeAreaView>
  </AboveKeyboard>
);

export default Screen;
