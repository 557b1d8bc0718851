import {Children, Fragment} from 'react';
import {View} from 'react-native';
import Card from './Card';
import styles from './styles';

/** A card of rows with a line between them. */
const List = ({children, ...props}) => (
  <Card style={styles.list} {...props}>
    {Children.toArray(children).map((child, at) => (
      <Fragment key={child.key}>
        {at > 0 && <View style={styles.divider} />}
        {child}
      </Fragment>
    ))}
  </Card>
);

export default List;
