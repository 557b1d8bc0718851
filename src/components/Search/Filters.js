import {useState} from 'react';
import Pill from 'common/Chip/Pill';
import {Row} from 'common/Layout/Layout';
import ChoiceSheet from 'common/Sheet/ChoiceSheet';
import useQuery from 'hooks/useQuery';
import strings from 'localization';
import {formatDate} from 'localization/formats';
import {loadCategories, loadIssuers} from 'store/actions';
import RangeSheet from './RangeSheet';
import styles from './styles';

const PILL_LETTERS = 18;

const shorten = name => {
  const letters = [...name];
  return letters.length > PILL_LETTERS
    ? `${letters
        .slice(0, PILL_LETTERS - 1)
        .join('')
        .trim()}…`
    : name;
};

const describeRange = ({date, from, to}) =>
  strings.search.between(
    strings.search.dates[date],
    from && formatDate(from),
    to && formatDate(to),
  );

const LABELS = {
  category: name => name,
  issuer: name => name,
  status: status => strings.form.statuses[status],
  range: describeRange,
};

// A long name would push the results off a small screen.
const PILL_LABELS = {...LABELS, category: shorten, issuer: shorten};

/** A pill for each filter, which opens its choices. A filter that is off is null. */
const Filters = ({chosen, onChange}) => {
  const [open, setOpen] = useState(null);
  const {value: categories = []} = useQuery(loadCategories);
  const {value: issuers = []} = useQuery(loadIssuers, null, {live: true});
  const {filters: words} = strings.search;
  const values = {
    category: categories.map(({name}) => name),
    issuer: issuers,
    status: Object.keys(strings.form.statuses),
  };
  const sheet = open && {
    title: words[open].name,
    value: chosen[open],
    onChoose: value => onChange({[open]: value}),
    onClose: () => setOpen(null),
  };

  return (
    <Row wrap style={styles.filters}>
      {Object.entries(PILL_LABELS).map(([filter, labelOf]) => {
        const {name, any} = words[filter];
        const label = chosen[filter] && labelOf(chosen[filter]);
        return (
          <Pill
            key={filter}
            role="button"
            aria-checked={undefined}
            aria-label={strings.search.chosen(name, label ?? any)}
            label={label ?? name}
            selected={Boolean(label)}
            onPress={() => setOpen(filter)}
          />
        );
      })}
      {open === 'range' && <RangeSheet {...sheet} />}
      {values[open] && (
        <ChoiceSheet
          {...sheet}
          choices={[
            {value: null, label: words[open].any},
            ...values[open].map(value => ({value, label: LABELS[open](value)})),
          ]}
        />
      )}
    </Row>
  );
};

export default Filters;
