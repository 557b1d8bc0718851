import {useRef} from 'react';
import {TextInput, View} from 'react-native';
import IconButton from 'common/Button/IconButton';
import fieldStyles from 'common/Field/styles';
import Icon from 'common/Icon/Icon';
import strings from 'localization';
import {colors} from 'theme';
import styles from './styles';

const QueryField = ({value, onChange}) => {
  const input = useRef();
  return (
    <View style={styles.query}>
      <TextInput
        ref={input}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        aria-label={strings.library.search}
        placeholder={strings.library.search}
        placeholderTextColor={colors.quiet}
        value={value}
        onChangeText={onChange}
        style={[fieldStyles.box, fieldStyles.text, styles.input]}
      />
      <View style={styles.lens}>
        <Icon name="search" color={colors.quiet} />
      </View>
      {value ? (
        <IconButton
          icon="x"
          size={20}
          label={strings.search.clearQuery}
          style={styles.clear}
          onPress={() => {
            onChange('');
            input.current.focus();
          }}
        />
      ) : null}
    </View>
  );
};

export default QueryField;
