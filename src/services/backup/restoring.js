import {RULES_VERSION} from 'readiness';
import {MAX_SIGNATURES} from 'utils/limits';
import {breathe} from 'utils/time';
import {categoryNamed} from '../categories';
import {insertRecord, withPaths} from './records';
import {unpack} from './unpacking';

const createRestorer = (
  {db, files, storage, formChanges, events},
  {shared, locate},
) => {
  const categoryNames = new Map();
  const signatureIds = new Set();
  const report = {
    forms: 0,
    categories: 0,
    signatures: 0,
    alreadyHere: 0,
    signaturesOverLimit: 0,
    damaged: [],
  };

  /** Commits a part with its files at new paths of ours, or notes its `name` as damaged. */
  const store = async (name, part, tables, statementsOf) => {
    const moved = {...part};
    const added = [];
    try {
      for (const table of tables) {
        const {rows, moves} = withPaths(table, part[table], (row, mime) =>
          storage.newPath(mime),
        );
        moved[table] = rows;
        for (const [packed, path] of moves) {
          const from = await locate(packed);
          if (!from || (await files.size(from)) !== part.sizes[packed]) {
            throw new Error('A file is missing or has been changed');
          }
          added.push({path, from});
        }
      }
      await storage.commit({added, statements: statementsOf(moved)});
    } catch (error) {
      if (error.code === 'storageFull') {
        throw error;
      }
      report.damaged.push(name);
      return false;
    }
    await Promise.all(added.map(({from}) => storage.discard(from)));
    return true;
  };

  // A category that was renamed since the export is known by its id.
  const addCategories = async () => {
    const known = await db.categories.all();
    for (const {id, name} of shared.categories) {
      const same =
        known.find(other => other.id === id) ?? categoryNamed(known, name);
      categoryNames.set(name, same?.name ?? name);
      if (!same) {
        await storage.commit({statements: db.categories.insert({id, name})});
        known.push({id, name});
        report.categories++;
      }
    }
  };

  const addSignature = signature =>
    store(
      signature.label,
      {signatures: [signature], sizes: shared.sizes},
      ['signatures'],
      ({signatures: [row]}) => db.signatures.insert(row),
    );

  const addSignatures = async () => {
    (await db.signatures.all()).forEach(({id}) => signatureIds.add(id));
    const missing = shared.signatures.filter(({id}) => !signatureIds.has(id));
    for (const signature of missing) {
      if (signatureIds.size >= MAX_SIGNATURES) {
        report.signaturesOverLimit++;
      } else if (await addSignature(signature)) {
        signatureIds.add(signature.id);
        report.signatures++;
      }
    }
  };

  // A placed signature has its own strokes, so it needs no saved one.
  const fitted = ({form, annotations, ...rest}) => ({
    ...rest,
    form: {...form, category: categoryNames.get(form.category)},
    annotations: annotations.map(mark =>
      signatureIds.has(mark.signatureId) ? mark : {...mark, signatureId: null},
    ),
  });

  const addForm = async record => {
    const {id, title, checkedWith} = record.form;
    if (await db.forms.get(id)) {
      report.alreadyHere++;
    } else if (
      await store(title, fitted(record), ['pages', 'attachments'], moved =>
        insertRecord(db, moved),
      )
    ) {
      report.forms++;
      if (checkedWith !== RULES_VERSION) {
        await formChanges
          .check(id)
          .catch(error => events.emit('trouble', error));
      }
    }
  };

  return {report, addCategories, addSignatures, addForm};
};

const addMissing = async (services, backup, job) => {
  const {report, ...restorer} = createRestorer(services, backup);
  const total = backup.formCount;
  let done = 0;
  let storageFull = false;
  try {
    await restorer.addCategories();
    await restorer.addSignatures();
    for (; done < total && !job.stopped; done++) {
      job.report({stage: 'restoring', done, total});
      await breathe();
      await restorer.addForm(await backup.next());
    }
  } catch (error) {
    storageFull = error.code === 'storageFull';
    if (!storageFull) {
      throw error;
    }
  } finally {
    services.events.emit('changed');
    services.reading.wake();
  }
  return {...report, notReached: total - done, storageFull};
};

/** Adds what a picked backup has and this device lacks, and gives a report of it. */
export const restore = async (services, job) => {
  const {sources, storage} = services;
  const [file] = await storage.writing(() => sources.pickArchive());
  if (!file) {
    return null;
  }
  job.report({stage: 'opening'});
  try {
    return await storage.withScratch(async folder => {
      const backup = await unpack(services, job, file, folder);
      return backup && addMissing(services, backup, job);
    });
  } finally {
    // A copy that will not go now is cleared at the next start.
    await file.release().catch(() => {});
  }
};
