import dayjs from 'dayjs';
import {useState} from 'react';
import Button from 'common/Button/Button';
import {Row} from 'common/Layout/Layout';
import strings from 'localization';
import {toDay} from 'utils/time';

const DatePicker = ({value, label, onPick, onDismiss}) => {
  const [day, setDay] = useState(toDay(value));
  return (
    <Row spread>
      <input
        autoFocus
        type="date"
        aria-label={label}
        value={day}
        onChange={event => setDay(event.target.value)}
      />
      <Button
        kind="outline"
        label={strings.general.done}
        onPress={() => (day ? onPick(dayjs(day).toDate()) : onDismiss())}
      />
    </Row>
  );
};

export default DatePicker;
