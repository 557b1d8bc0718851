const CONDITIONS = {
  category: 'Form.category = ?',
  status: 'Form.status = ?',
  issuers: 'Form.issuer IN (SELECT value FROM json_each(?))',
  addedFrom: 'Form.createdAt >= ?',
  addedTo: 'Form.createdAt <= ?',
  dueFrom: 'Form.dueDate >= ?',
  dueTo: 'Form.dueDate <= ?',
  except: 'Form.id NOT IN (SELECT value FROM json_each(?))',
  // Without the plus, SQLite would run the whole search again for each heading.
  heading: '+hit.rowid IN (SELECT rowid FROM HeadingIndex(?))',
};

const SHOWN = `Form.id, Form.title, Form.issuer, Form.category, Form.status,
  Form.notes, Form.pageCount, Form.createdAt, Form.dueDate`;

// Inside quotes, nothing that a person types is query syntax.
const phrase = text => `"${text.replace(/"/g, '""')}"`;
const startOf = spellings =>
  `(${spellings.map(text => `${phrase(text)}*`).join(' OR ')})`;

/** Where a match may lie, best first. */
const ranksFor = words => {
  const every = words.map(startOf).join(' AND ');
  const some = words.map(startOf).join(' OR ');
  const partly = column => ({
    index: 'SearchIndex',
    match: every,
    heading: `${column}: (${some})`,
  });
  return [
    {index: 'HeadingIndex', match: `title: (${every})`},
    {index: 'HeadingIndex', match: every},
    ...(words.length > 1 ? ['title', 'issuer'].map(partly) : []),
    {
      index: 'SearchIndex',
      match: phrase(words.map(([text]) => text).join(' ')),
    },
    {index: 'SearchIndex', match: every},
  ];
};

const whereOf = filters => {
  const given = Object.keys(CONDITIONS).filter(name => filters[name]);
  return [
    given.map(name => CONDITIONS[name]).join(' AND ') || 'true',
    given
      .map(name => filters[name])
      .map(value => (Array.isArray(value) ? JSON.stringify(value) : value)),
  ];
};

// Newest first is the index's own order, so a common word stops at the limit.
export const searchQueries = connection => ({
  /** The newest forms that pass `filters`, which are named as in CONDITIONS. */
  newest: (filters, limit) => {
    const [where, params] = whereOf(filters);
    return connection.all(
      `SELECT ${SHOWN} FROM Form WHERE ${where} ORDER BY serial DESC LIMIT ?`,
      [...params, limit],
    );
  },

  /** The best forms that have every word, each given as a list of its spellings. */
  matching: async (words, filters, limit) => {
    const found = [];
    for (const {index, match, heading} of ranksFor(words)) {
      const except = found.map(({id}) => id);
      const [where, params] = whereOf({...filters, heading, except});
      found.push(
        ...(await connection.all(
          `SELECT ${SHOWN} FROM ${index}(?) AS hit
          CROSS JOIN Form ON Form.serial = hit.rowid
          WHERE ${where} ORDER BY hit.rowid DESC LIMIT ?`,
          [match, ...params, limit - found.length],
        )),
      );
      if (found.length === limit) {
        break;
      }
    }
    return found;
  },

  /** The text of these forms' pages `first` to `last`, in order. */
  pageTexts: (formIds, first, last) =>
    connection.all(
      `SELECT formId, ocrText FROM Page
      WHERE formId IN (SELECT value FROM json_each(?)) AND "index" BETWEEN ? AND ?
      ORDER BY formId, "index"`,
      [JSON.stringify(formIds), first, last],
    ),

  issuers: async () => {
    const rows = await connection.all(
      'SELECT DISTINCT issuer FROM Form WHERE issuer IS NOT NULL',
    );
    return rows.map(({issuer}) => issuer);
  },
});
