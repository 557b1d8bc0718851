import {StyleSheet} from 'react-native';
import strings from 'localization';
import {colors} from 'theme';
import Icon from '../Icon/Icon';
import {Row} from '../Layout/Layout';
import {Caption} from '../Typography/Typography';

const PrivacyNote = () => (
  <Row gap={6} style={styles.centred}>
    <Icon name="lock" size={14} color={colors.quiet} />
    <Caption>{strings.general.privacy}</Caption>
  </Row>
);

const styles = StyleSheet.create({centred: {justifyContent: 'center'}});

export default PrivacyNote;
