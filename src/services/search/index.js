import dayjs from 'dayjs';
import {groupBy} from 'utils/lists';
import {withSnippets} from './snippets';
import {fold, wordsOf} from './words';

// A due date is stored as a local day, and the time of adding in UTC.
const dateFilters = ({date, from, to}) =>
  date === 'due'
    ? {dueFrom: from, dueTo: to}
    : {
        addedFrom: from && dayjs(from).startOf('day').toISOString(),
        addedTo: to && dayjs(to).endOf('day').toISOString(),
      };

export const createSearch = ({db}) => {
  const spellingsOf = async issuer =>
    (await db.search.issuers()).filter(name => fold(name) === fold(issuer));

  const formsFor = async (query, words, filters, limit) => {
    if (!fold(query).trim()) {
      return db.search.newest(filters, limit);
    }
    const spellings = words.map(word => word.spellings);
    return words.length ? db.search.matching(spellings, filters, limit) : [];
  };

  return {
    /**
     * The best `limit` forms, and whether there are `more`. `range` is
     * {date: 'added' or 'due', from, to} in local days, both included.
     */
    find: async ({query = '', category, issuer, status, range, limit}) => {
      const words = wordsOf(query);
      const filters = {
        category,
        status,
        issuers: issuer && (await spellingsOf(issuer)),
        ...(range && dateFilters(range)),
      };
      const forms = await formsFor(query, words, filters, limit + 1);
      return {
        results: await withSnippets(db, forms.slice(0, limit), words),
        more: forms.length > limit,
      };
    },

    /** Each issuer once, however its case and accents were typed. */
    issuers: async () =>
      groupBy(await db.search.issuers(), fold)
        .map(([name]) => name)
        .sort((a, b) => (fold(a) < fold(b) ? -1 : 1)),
  };
};
