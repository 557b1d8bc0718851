import details from './en/details';
import editor from './en/editor';
import errors from './en/errors';
import form from './en/form';
import general from './en/general';
import importing from './en/importing';
import library from './en/library';
import pages from './en/pages';
import proofs from './en/proofs';
import readiness from './en/readiness';
import search from './en/search';
import settings from './en/settings';
import sharing from './en/sharing';
import signatures from './en/signatures';

export default {
  details,
  editor,
  errors,
  form,
  general,
  importing,
  library,
  pages,
  proofs,
  readiness,
  search,
  settings,
  sharing,
  signatures,
};
