import {Semaphore} from 'async-mutex';
import {readImageHeader} from './header';
import {fullEdgeOf, THUMBNAIL_EDGE} from './sizes';

const AT_ONCE = 2;

/** JPEG pictures of pages, each {path, width, height}, with the page's turn applied. */
export const createPagePictures = ({files, images, pdfRenderer, storage}) => {
  const slots = new Semaphore(AT_ONCE);
  const requests = new Map();

  const isSource = (page, size) =>
    page.kind === 'image' && size === 'full' && !page.turn;

  const describe = async path => {
    const {width, height} = await readImageHeader(files, path);
    return {path, width, height};
  };

  const draw = async (page, size) => {
    const source = storage.locate(page.sourcePath);
    if (page.kind === 'image' && size === 'full') {
      return images.turn(await describe(source), page.turn);
    }
    const longEdge = size === 'full' ? fullEdgeOf(page) : THUMBNAIL_EDGE;
    const picture = await (page.kind === 'image'
      ? images.normalize(source, {longEdge})
      : pdfRenderer.render(source, page.sourcePage, {longEdge}));
    return page.turn
      ? images
          .turn(picture, page.turn)
          .finally(() => storage.discard(picture.path))
      : picture;
  };

  const drawIntoCache = async (page, size, path) => {
    const folder = storage.previewsOf(page.sourcePath);
    const picture = await draw(page, size);
    try {
      await files.makeDir(folder);
      await files.move(picture.path, path);
    } catch (error) {
      await Promise.all([picture.path, path].map(storage.discard));
      throw error;
    }
    // A form that was deleted meanwhile must leave no picture behind.
    if (!(await files.exists(storage.locate(page.sourcePath)))) {
      await storage.discard(folder);
      throw new Error('The page was removed');
    }
    return {...picture, path};
  };

  const load = async (page, size, path) =>
    (await files.exists(path))
      ? describe(path)
      : slots.runExclusive(
          () => storage.writing(() => drawIntoCache(page, size, path)),
          1,
          // The page in the editor goes before a strip of thumbnails.
          size === 'full' ? 1 : 0,
        );

  return {
    /** A cached picture, 'thumbnail' or 'full'. The caller leaves it in place. */
    get: (page, size) => {
      if (isSource(page, size)) {
        return describe(storage.locate(page.sourcePath));
      }
      const name = `${page.sourcePage}-${page.turn}-${size}.jpg`;
      const path = `${storage.previewsOf(page.sourcePath)}/${name}`;
      if (!requests.has(path)) {
        requests.set(
          path,
          load(page, size, path).finally(() => requests.delete(path)),
        );
      }
      return requests.get(path);
    },

    /**
     * Runs `work(picture)` on a full picture that is gone afterwards. It takes no
     * slot: callers go page by page, and a page that hangs must not hold one.
     */
    use: async (page, work) => {
      if (isSource(page, 'full')) {
        return work(await describe(storage.locate(page.sourcePath)));
      }
      const picture = await storage.writing(() => draw(page, 'full'));
      try {
        return await work(picture);
      } finally {
        await storage.discard(picture.path);
      }
    },
  };
};
