import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import ToolButton from 'common/Button/ToolButton';
import Icon from 'common/Icon/Icon';
import strings from 'localization';
import {colors} from 'theme';
import styles from './styles';

const ICONS = {forms: 'files', search: 'search', settings: 'settings'};

const Rail = ({section, onChoose}) => (
  <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.rail}>
    <Icon name="leaf" size={34} color={colors.accentOnInk} />
    <View role="tablist" style={styles.railTabs}>
      {Object.entries(ICONS).map(([name, icon]) => (
        <ToolButton
          key={name}
          onInk
          role="tab"
          aria-selected={name === section}
          active={name === section}
          icon={icon}
          label={strings.library.sections[name]}
          onPress={() => onChoose(name)}
        />
      ))}
    </View>
  </SafeAreaView>
);

export default Rail;
