import counted from './counted';

const on = (date, day) => `${date} ${day}`;

export default {
  clearQuery: 'Clear search',
  clearFilters: 'Clear filters',
  nothing: 'Nothing matches. Try fewer words.',
  nothingFiltered: 'No form matches these filters.',
  noForms: 'Once you add a form, you can find it here by any word in it.',
  found: (count, more) =>
    more ? `More than ${count} forms` : counted(count, 'form'),
  chosen: (filter, value) => `${filter}: ${value}`,
  filters: {
    category: {name: 'Category', any: 'Any category'},
    issuer: {name: 'Issuer', any: 'Any issuer'},
    status: {name: 'Status', any: 'Any status'},
    range: {name: 'Date', any: 'Any date'},
  },
  dates: {added: 'Added', due: 'Due'},
  from: 'From',
  to: 'To',
  on,
  between: (date, from, to) => {
    if (from && to) {
      return from === to ? on(date, from) : `${date} ${from} – ${to}`;
    }
    return from ? `${date} from ${from}` : `${date} by ${to}`;
  },
};
