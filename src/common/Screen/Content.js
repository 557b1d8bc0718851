import {ScrollView} from 'react-native';
import styles from './styles';

/** A screen's scrolling body, in a column that stays readable on a tablet. */
const Content = props => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.column, styles.content]}
    {...props}
  />
);

export default Content;
