import {StyleSheet, View} from 'react-native';
import {radii, tones} from 'theme';
import Icon from './Icon';

const IconTile = ({name, tone = 'accent', size = 40}) => {
  const {color, backgroundColor} = tones[tone];
  return (
    <View style={[styles.tile, {backgroundColor, width: size, height: size}]}>
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconTile;
