import {Mutex} from 'async-mutex';
import {v4 as uuid} from 'uuid';
import AppError from 'utils/AppError';
import {addTurns, turnSize} from 'utils/boxes';
import {swapPages} from '../forms/pageOrder';
import {arrangementsOf} from './arrangements';
import {sourceColumns} from './sourceColumns';

/** The pages on the Import sheet. They are stored, so they outlive the app being closed. */
export const createStaging = ({db, storage, intake, events}) => {
  const lock = new Mutex();

  const withPages = work =>
    lock.runExclusive(async () => {
      const result = await work(await db.stagedPages.all());
      events.emit('staged');
      return result;
    });

  const change = build => withPages(pages => storage.commit(build(pages)));

  const removalOf = pages => ({
    statements: db.stagedPages.removeAll(pages),
    obsolete: pages.map(({sourcePath}) => sourcePath),
  });

  const additionOf = (file, parts, pages) => {
    const fileKey = file.key ?? uuid();
    if (pages.some(page => page.fileKey === fileKey)) {
      return {};
    }
    let index = pages[pages.length - 1]?.index ?? 0;
    const added = parts.map(({mime, path}) => ({
      path: storage.newPath(mime, 'staging'),
      from: path,
      move: true,
    }));
    const rows = parts.flatMap((part, at) =>
      Array.from({length: part.pageCount}, (_, sourcePage) => ({
        ...sourceColumns(file, part, added[at].path),
        id: uuid(),
        index: ++index,
        fileKey,
        sourcePage,
      })),
    );
    return {added, statements: db.stagedPages.insertAll(rows)};
  };

  const add = files =>
    intake.receive(files, (file, parts) =>
      change(pages => additionOf(file, parts, pages)),
    );

  return {
    load: async () => {
      const pages = await db.stagedPages.all();
      return {pages, arrangements: arrangementsOf(pages)};
    },

    receiveShare: async files => {
      if (!files.length) {
        throw new AppError('sharedLink');
      }
      return add(files);
    },

    gather: async source => add(await intake.obtain(source)),

    turn: pageId =>
      change(pages => ({
        statements: pages
          .filter(({id}) => id === pageId)
          .map(page =>
            db.stagedPages.update(pageId, {
              ...turnSize(page, 90),
              turn: addTurns(page.turn, 90),
            }),
          ),
      })),

    move: (pageId, step) =>
      change(pages => ({
        statements: swapPages(db.stagedPages, pages, pageId, step),
      })),

    remove: pageId =>
      change(pages => removalOf(pages.filter(({id}) => id === pageId))),

    clear: () => change(removalOf),

    /**
     * Hands the pages to `use(pages, removal)`, which commits their removal
     * together with whatever they become.
     */
    handOver: use => withPages(pages => use(pages, removalOf(pages))),
  };
};
