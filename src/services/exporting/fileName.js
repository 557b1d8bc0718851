import sanitize from 'sanitize-filename';
import strings from 'localization';

// At four bytes a letter, this leaves room for a suffix within a 255-byte name.
const MOST_LETTERS = 60;

/** A title as the name of a file or folder, with no extension. */
export const safeFileName = title =>
  sanitize([...title].slice(0, MOST_LETTERS).join(''), {replacement: ' '})
    .replace(/^[.\s]+/, '')
    .replace(/\s+/g, ' ')
    .trim() || strings.sharing.unnamed;
