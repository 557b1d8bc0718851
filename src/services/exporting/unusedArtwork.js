import {PDFDict, PDFName, PDFStream} from 'pdf-lib';
import {breathe} from 'utils/time';
import {contentOf, entryOf, inheritedOf, itemsOf} from './objects';

const NAME = /\/[^\s\0/[\]()<>{}%]+/g;

const namesIn = streams =>
  new Set(streams.flatMap(stream => contentOf(stream).match(NAME) ?? []));

const hasContent = artwork =>
  artwork instanceof PDFStream &&
  String(entryOf(artwork, 'Subtype')) !== '/Image';

/**
 * Pages often share one list of pictures, through which a removed scan would
 * travel with the pages that stay. This cuts each list down to what they draw.
 */
export const dropUnusedArtwork = async pageNodes => {
  const usedOf = new Map();

  const visit = (resources, streams) => {
    const names = [...namesIn(streams)].map(name => PDFName.of(name.slice(1)));
    const lists = ['XObject', 'Pattern']
      .map(kind => entryOf(resources, kind))
      .filter(list => list instanceof PDFDict);
    for (const list of lists) {
      const used = usedOf.get(list) ?? new Set();
      usedOf.set(list, used);
      for (const name of names.filter(key => list.has(key) && !used.has(key))) {
        used.add(name);
        const artwork = list.lookup(name);
        if (hasContent(artwork)) {
          visit(entryOf(artwork, 'Resources') ?? resources, [artwork]);
        }
      }
    }
  };

  for (const node of pageNodes) {
    visit(inheritedOf(node, 'Resources'), itemsOf(entryOf(node, 'Contents')));
    await breathe();
  }
  usedOf.forEach((used, list) =>
    list.keys().forEach(name => used.has(name) || list.delete(name)),
  );
};
