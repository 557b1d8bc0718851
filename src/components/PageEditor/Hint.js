import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Caption} from 'common/Typography/Typography';
import strings from 'localization';
import {isTick} from 'utils/marks/looks';
import styles from './styles';

const SHOWN_MS = 4000;

const hintFor = mark =>
  isTick(mark) ? 'tick' : mark.type !== 'text' && 'drag';

/** Says once, for a moment, what the page will do with a touch. */
const Hint = ({editor: {tool, selected}}) => {
  const [given, setGiven] = useState([]);
  const name = selected ? hintFor(selected) : tool;
  const due = name && !given.includes(name) ? name : null;

  useEffect(() => {
    if (!due) {
      return;
    }
    const retire = () => setGiven(names => [...names, due]);
    const timer = setTimeout(retire, SHOWN_MS);
    return () => {
      clearTimeout(timer);
      retire();
    };
  }, [due]);

  return (
    due && (
      <View role="status" style={styles.hint}>
        <Caption color="card" centred maxFontSizeMultiplier={1.4}>
          {strings.editor.hints[due]}
        </Caption>
      </View>
    )
  );
};

export default Hint;
