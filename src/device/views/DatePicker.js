import DateTimePicker from '@react-native-community/datetimepicker';
import {useLayoutEffect, useMemo, useRef} from 'react';
import {Platform} from 'react-native';
import {colors} from 'theme';

const DatePicker = ({value, label, onPick, onDismiss}) => {
  const latest = useRef();
  useLayoutEffect(() => {
    latest.current = {onPick, onDismiss};
  });

  // Android's dialog goes back to `value` whenever one of its handlers changes.
  const handlers = useMemo(
    () => ({
      onValueChange: (_event, date) => latest.current.onPick(date),
      onDismiss: () => latest.current.onDismiss(),
    }),
    [],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      accentColor={colors.accent}
      accessibilityLabel={label}
      {...handlers}
    />
  );
};

export default DatePicker;
