// Lenient readers for pdf-lib's objects: real files omit entries and mix their types.
import {
  arrayAsString,
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFStream,
} from 'pdf-lib';

export const entryOf = (holder, name) => {
  const dict = holder instanceof PDFStream ? holder.dict : holder;
  return dict instanceof PDFDict ? dict.lookup(PDFName.of(name)) : undefined;
};

/** An entry that a field or page may take from its parents. */
export const inheritedOf = (dict, name, depth = 0) =>
  dict && depth < 32
    ? entryOf(dict, name) ??
      inheritedOf(entryOf(dict, 'Parent'), name, depth + 1)
    : undefined;

export const itemsOf = value =>
  (value instanceof PDFArray
    ? value.asArray().map((_, at) => value.lookup(at))
    : [value]
  ).filter(Boolean);

export const numbersOf = value => itemsOf(value).map(item => item.asNumber());

/** Deletes all the entries of a dictionary but those in a list of names. */
export const keepOnly = (dict, names) => {
  const kept = names.split(/\s+/);
  dict
    .keys()
    .filter(key => !kept.includes(key.decodeText()))
    .forEach(key => dict.delete(key));
  return dict;
};

export const contentOf = stream =>
  arrayAsString(decodePDFRawStream(stream).decode());
