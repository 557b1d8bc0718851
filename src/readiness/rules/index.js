import {createPhraseBook} from '../text/phrases';
import {CUES} from './cues';
import {EXCEPTIONS} from './exceptions';
import {PAPERS} from './papers';
import {PARTS} from './parts';
import {SIGN_WORDS, SIGNER_CAPTIONS, SIGNERS} from './signers';

const tablesOf = (groups, kind) =>
  Object.entries(groups).map(([role, phrases]) => ({role, kind, phrases}));

export const PHRASE_BOOK = createPhraseBook([
  ...Object.entries({...PAPERS, ...SIGNERS}).flatMap(([kind, groups]) =>
    tablesOf(groups, kind),
  ),
  ...tablesOf({
    ...CUES,
    ...EXCEPTIONS,
    ...PARTS,
    ...SIGNER_CAPTIONS,
    sign: SIGN_WORDS,
  }),
]);
