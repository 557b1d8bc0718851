import strings from 'localization';
import {MAX_TITLE_LENGTH} from 'utils/limits';
import {EXTENSIONS} from '../storage';

const EXTENSION = /(\.(pdf|jpe?g|png|hei[cf]|webp|gif|bmp|tiff?|avif))+$/i;
// What cameras, scanners and pickers call a file says nothing about the form.
const MACHINE_WORDS =
  /\b(img|dscn?|pxl|image|photo|picture|scan|scanned|screen ?shot|document|doc|file|download|untitled|whatsapp|wa|at|am|pm|rn|picker|lib|temp)\d*\b|\b[a-f]*\d[\da-f]*\b/gi;

const stem = name =>
  (name ?? '').slice(0, 255).normalize('NFC').trim().replace(EXTENSION, '');

/** "dental_claim-form (2).pdf" gives "Dental claim form". */
export const titleFromFileName = name => {
  const words = stem(name)
    .replace(/\(\d+\)$/, '')
    .replace(/%20|[_+\s]|-(?!\d)/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
  if (!/\p{L}/u.test(words.replace(MACHINE_WORDS, ''))) {
    return strings.importing.untitled;
  }
  const [first, ...rest] = [...words];
  return [...first.toUpperCase(), ...rest]
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .trim();
};

/** The name shown for an attachment, with the extension of what we really store. */
export const attachmentName = (name, mime, part) =>
  `${stem(name) || strings.proofs.unnamed}${part ? ` (${part})` : ''}.${
    EXTENSIONS[mime]
  }`;
