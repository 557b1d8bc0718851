import {useState} from 'react';
import ChoiceSheet from '../Sheet/ChoiceSheet';
import Field from './Field';
import PickerButton from './PickerButton';

/** A pick list of `choices`, each {value, label}. Children appear under it. */
const ChoiceField = ({icon, label, value, choices, onChange, children}) => {
  const [picking, setPicking] = useState(false);
  return (
    <Field label={label}>
      <PickerButton
        icon={icon}
        label={label}
        value={choices.find(choice => choice.value === value)?.label ?? value}
        onPress={() => setPicking(true)}
      />
      {children}
      {picking && (
        <ChoiceSheet
          title={label}
          value={value}
          choices={choices}
          onChoose={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
};

export default ChoiceField;
