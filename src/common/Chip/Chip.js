import {StyleSheet} from 'react-native';
import {radii, tones} from 'theme';
import Icon from '../Icon/Icon';
import {Row} from '../Layout/Layout';
import {Tag} from '../Typography/Typography';

const Chip = ({label, tone = 'quiet', icon, style}) => {
  const {color, backgroundColor} = tones[tone];
  return (
    <Row gap={4} style={[styles.chip, {backgroundColor}, style]}>
      <Tag style={{color}}>{label}</Tag>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
});

export default Chip;
