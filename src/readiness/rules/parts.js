/* Whose part of the page is whose. text/phrases.js gives the notation. */
export const PARTS = {
  /** Heads a part that the issuer fills in. */
  office: [
    'office|official|staff|internal|agency|department|departmental|bank|admin|administrative|administration|court|branch|company|school|club|library|dmv|treasurer|committee|clerk|county|city|township|accounting use only',
    'for .. office|official|staff|internal|agency|department|bank|admin|administrative|branch|treasurer use',
    '^ for .. use only',
    '^ office|official use',
    '^ for the? . office|official|staff only|purpose',
    'do not write|complete|fill below|in this .. line|space|area|box|section',
    'completed|filled in|up|out? by the? office|staff|bank|branch|clerk',
  ],
  /** Shows that an office part high on a page does not run to its foot. */
  applicantData: [
    'you|your|my|our|birth|dob|address|phone|telephone|mobile|email|surname|parent',
  ],
  /** A footer that speaks to the reader often follows the office's box. */
  toReader: ['please|you|your'],
  restOfPage: ['below this line', 'this page'],
  /** Ends an office part, or a list. */
  applicantPart: [
    '^ section|part|step 1|2|3|4|5|6|7|8|9|a|b|c|d|e|f|i|ii|iii|iv|v|vi',
    '^ applicant|personal|student|patient|your|child|member information|detail',
    '^ declaration|instruction',
    '^ applicant|patient|parent .. signature ^',
    '^ signature of the? applicant|patient|parent',
    'completed|filled in|up|out? by the? applicant|parent|candidate|student',
  ],
};
