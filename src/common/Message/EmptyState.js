import {StyleSheet} from 'react-native';
import IconTile from '../Icon/IconTile';
import {Column} from '../Layout/Layout';
import {Body, Heading} from '../Typography/Typography';

const EmptyState = ({icon, tone, title, text, children}) => (
  <Column gap={12} style={styles.empty}>
    {icon && <IconTile name={icon} tone={tone} size={64} />}
    {title ? <Heading centred>{title}</Heading> : null}
    {text ? (
      <Body centred color="quiet">
        {text}
      </Body>
    ) : null}
    {children}
  </Column>
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
  },
});

export default EmptyState;
