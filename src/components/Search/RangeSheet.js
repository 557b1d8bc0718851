import {useState} from 'react';
import Button from 'common/Button/Button';
import Pill from 'common/Chip/Pill';
import DateField from 'common/Field/DateField';
import {Row} from 'common/Layout/Layout';
import Sheet from 'common/Sheet/Sheet';
import strings from 'localization';

const OPEN_RANGE = {date: 'added', from: null, to: null};

/** Each change applies at once. With neither day set, the range is null. */
const RangeSheet = ({title, value, onChoose, onClose}) => {
  const [range, setRange] = useState(value ?? OPEN_RANGE);
  const words = strings.search;

  const change = changes => {
    const {date, ...days} = {...range, ...changes};
    const [from, to] =
      days.to && days.from > days.to
        ? [days.to, days.from]
        : [days.from, days.to];
    setRange({date, from, to});
    onChoose(from || to ? {date, from, to} : null);
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Row wrap gap={12}>
          <Button
            grow
            kind="outline"
            label={words.filters.range.any}
            onPress={() => {
              onChoose(null);
              onClose();
            }}
          />
          <Button grow label={strings.general.done} onPress={onClose} />
        </Row>
      }>
      <Row wrap role="radiogroup" aria-label={title}>
        {Object.entries(words.dates).map(([date, label]) => (
          <Pill
            key={date}
            label={label}
            selected={date === range.date}
            onPress={() => change({date})}
          />
        ))}
      </Row>
      <DateField
        label={words.from}
        value={range.from}
        onChange={from => change({from})}
      />
      <DateField
        label={words.to}
        value={range.to}
        onChange={to => change({to})}
      />
    </Sheet>
  );
};

export default RangeSheet;
