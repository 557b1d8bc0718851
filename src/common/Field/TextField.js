import {useController} from 'react-hook-form';
import {TextInput} from 'react-native';
import strings from 'localization';
import {colors} from 'theme';
import Field from './Field';
import styles from './styles';

/** The text input for one `name` of a react-hook-form `control`. */
const TextField = ({control, name, label, ...props}) => {
  const {field, fieldState} = useController({control, name});
  const error = strings.errors[fieldState.error?.message];
  return (
    <Field label={label} error={error}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        placeholderTextColor={colors.quiet}
        style={[
          styles.box,
          styles.text,
          props.multiline && styles.multiline,
          error && styles.faulty,
        ]}
        {...props}
      />
    </Field>
  );
};

export default TextField;
