import dayjs from 'dayjs';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import useDeviceViews from 'hooks/useDeviceViews';
import strings from 'localization';
import {formatDate} from 'localization/formats';
import {toDay} from 'utils/time';
import IconButton from '../Button/IconButton';
import {Row} from '../Layout/Layout';
import Field from './Field';
import PickerButton from './PickerButton';
import styles from './styles';

/** `value` is a stored day, or null. */
const DateField = ({label, value, onChange}) => {
  const {DatePicker} = useDeviceViews();
  const [picking, setPicking] = useState(false);
  const choose = day => {
    setPicking(false);
    onChange(day);
  };

  return (
    <Field label={label}>
      <Row>
        <PickerButton
          icon="calendar"
          label={label}
          value={value && formatDate(value)}
          placeholder={strings.general.noDate}
          style={styles.wide}
          onPress={() => {
            Keyboard.dismiss();
            setPicking(!picking);
          }}
        />
        {value ? (
          <IconButton
            icon="x"
            size={20}
            label={strings.general.clearField(label)}
            onPress={() => choose(null)}
          />
        ) : null}
      </Row>
      {picking && (
        <DatePicker
          label={label}
          value={dayjs(value ?? undefined).toDate()}
          onPick={date => choose(toDay(date))}
          onDismiss={() => setPicking(false)}
        />
      )}
    </Field>
  );
};

export default DateField;
