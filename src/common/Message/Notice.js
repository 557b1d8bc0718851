import {StyleSheet} from 'react-native';
import {radii, tones} from 'theme';
import Icon from '../Icon/Icon';
import {Column, Row} from '../Layout/Layout';
import {Label, Note} from '../Typography/Typography';

/** Says what happened, in place. Children are what can be done about it. */
const Notice = ({tone = 'attention', icon = 'info', title, text, children}) => {
  const {color, backgroundColor} = tones[tone];
  return (
    <Row
      gap={12}
      role={tone === 'attention' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, {backgroundColor}]}>
      <Icon name={icon} color={color} />
      <Column grow gap={2}>
        {title ? <Label numberOfLines={2}>{title}</Label> : null}
        <Note color="ink">{text}</Note>
        {children ? (
          <Row wrap gap={16} style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {alignItems: 'flex-start', padding: 12, borderRadius: radii.card},
  actions: {marginBottom: -8},
});

export default Notice;
