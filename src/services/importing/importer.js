import {v4 as uuid} from 'uuid';
import AppError from 'utils/AppError';
import {MAX_PAGES} from 'utils/limits';
import {groupBy} from 'utils/lists';
import {now} from 'utils/time';
import {splitIntoForms} from './arrangements';
import {titleFromFileName} from './fileNames';
import {mimeOf} from './sourceColumns';

/** Turns the staged pages into forms: all of them, or none. */
export const createImporter = ({db, storage, staging, events}) => {
  const rowsOf = (formId, pages, storedPaths, time) => [
    db.forms.insert({
      id: formId,
      title: titleFromFileName(pages[0].sourceName),
      pageCount: pages.length,
      createdAt: time,
      updatedAt: time,
    }),
    db.pages.insertAll(
      pages.map((page, index) => ({
        ...page,
        formId,
        index,
        sourcePath: storedPaths.get(page.sourcePath),
        turnedByUser: page.turn !== 0,
      })),
    ),
  ];

  const store = async (pages, removal, arrangement) => {
    const forms = splitIntoForms(pages, arrangement);
    if (forms.some(form => form.length > MAX_PAGES)) {
      throw new AppError('tooManyPages');
    }
    const time = now();
    const formIds = forms.map(() => uuid());
    const storedPaths = new Map(
      groupBy(pages, ({sourcePath}) => sourcePath).map(([page]) => [
        page.sourcePath,
        storage.newPath(mimeOf(page)),
      ]),
    );
    await storage.commit({
      added: [...storedPaths].map(([staged, path]) => ({
        path,
        from: storage.locate(staged),
      })),
      statements: [
        removal.statements,
        forms.map((form, at) => rowsOf(formIds[at], form, storedPaths, time)),
      ],
      obsolete: removal.obsolete,
    });
    return formIds;
  };

  return {
    /** Gives the new forms' ids. Their pages wait for the reading queue to be woken. */
    addForms: async arrangement => {
      const formIds = await staging.handOver((pages, removal) =>
        store(pages, removal, arrangement),
      );
      events.emit('changed');
      return formIds;
    },
  };
};
