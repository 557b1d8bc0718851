import strings from 'localization';
import {groupBy} from 'utils/lists';
import {safeFileName} from '../exporting/fileName';
import {attachmentName} from '../importing/fileNames';
import {EXTENSIONS} from '../storage';

// The number keeps equal names apart on any file system, and still tells them
// apart after another zip tool has garbled their letters.
const numbered = (number, name) =>
  `${String(number).padStart(2, '0')} ${safeFileName(name)}`;

const numberOf = name => /^\d+(?= )/.exec(name)?.[0];

const fileIn = (folder, nameOf) => (row, mime, number) => {
  const extension = `.${EXTENSIONS[mime]}`;
  const stem = attachmentName(nameOf(row), mime).slice(0, -extension.length);
  return `${folder}/${numbered(number, stem)}${extension}`;
};

/** Where a signature's picture lies in the zip. */
export const signaturePath = fileIn(
  strings.settings.zip.signatures,
  ({label}) => label,
);

/** Where the files of the zip's `number`th form lie. */
export const formPaths = ({title}, number) => {
  const {forms, originals, attachments} = strings.settings.zip;
  const folder = `${forms}/${numbered(number, title)}`;
  return {
    filled: `${folder}/${safeFileName(title)}.pdf`,
    pages: fileIn(`${folder}/${originals}`, page => page.sourceName ?? title),
    attachments: fileIn(`${folder}/${attachments}`, ({fileName}) => fileName),
  };
};

/**
 * Gives a function from a path in the JSON file to that file under `root`, or
 * to null. It joins only names that it has listed, so it cannot leave the folder.
 */
export const createLocator = (list, root) => {
  const folders = new Map();

  const namesIn = async folder => {
    if (!folders.has(folder)) {
      const names = await list(folder);
      const alone = groupBy(names.filter(numberOf), numberOf).filter(
        sharing => sharing.length === 1,
      );
      folders.set(folder, {
        byName: new Map(names.map(name => [name.normalize('NFC'), name])),
        byNumber: new Map(alone.map(([name]) => [numberOf(name), name])),
      });
    }
    return folders.get(folder);
  };

  return async path => {
    let found = root;
    for (const wanted of path.normalize('NFC').split('/')) {
      const {byName, byNumber} = await namesIn(found);
      const name = byName.get(wanted) ?? byNumber.get(numberOf(wanted));
      if (!name) {
        return null;
      }
      found = `${found}/${name}`;
    }
    return found;
  };
};
