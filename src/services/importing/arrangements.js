import {groupBy} from 'utils/lists';

// Pages with the same key become one form. The first arrangement is the one we suggest.
const FORM_KEYS = {
  perPdf: ({kind, fileKey}) => (kind === 'image' ? kind : fileKey),
  together: () => 'all',
  perFile: ({fileKey}) => fileKey,
};

export const splitIntoForms = (pages, arrangement = 'perPdf') =>
  groupBy(pages, FORM_KEYS[arrangement]);

/** The ways to make forms of these pages that differ from each other. */
export const arrangementsOf = pages =>
  groupBy(
    Object.keys(FORM_KEYS).map(name => ({
      name,
      count: splitIntoForms(pages, name).length,
    })),
    ({count}) => count,
  ).map(([first]) => first);
