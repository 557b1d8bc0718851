import strings from 'localization';
import {breathe, now, toDay} from 'utils/time';
import {formPaths, signaturePath} from './layout';
import {startManifest} from './manifest';
import {readRecord, withPaths} from './records';

const parentOf = path => path.slice(0, path.lastIndexOf('/'));

/** Lays the library out in `folder`, as it will be in the zip. */
const createPacker = ({db, files, storage, formChanges, pdfExport}, folder) => {
  const prepared = async path => {
    await files.makeDir(parentOf(`${folder}/${path}`));
    return `${folder}/${path}`;
  };

  /** Copies the files that a part's rows name. One that was lost has the size null. */
  const withFiles = async (part, pathsByTable) => {
    const packed = {...part, sizes: {}};
    for (const [table, pathFor] of Object.entries(pathsByTable)) {
      const {rows, moves} = withPaths(table, part[table], pathFor);
      packed[table] = rows;
      for (const [stored, path] of moves) {
        const source = storage.locate(stored);
        packed.sizes[path] = null;
        if (await files.exists(source)) {
          await files.copy(source, await prepared(path));
          packed.sizes[path] = await files.size(source);
        }
      }
    }
    return packed;
  };

  const addFilledPdf = async (formId, target) => {
    try {
      const bytes = await pdfExport.build(formId, {withProofs: false});
      await storage.writing(async () =>
        files.write(await prepared(target), bytes),
      );
      return true;
    } catch (error) {
      if (error.code === 'storageFull') {
        throw error;
      }
      return false;
    }
  };

  return {
    shared: async () =>
      withFiles(
        {
          exportedAt: now(),
          categories: await db.categories.all(),
          signatures: await db.signatures.all(),
        },
        {signatures: signaturePath},
      ),

    form: async (formId, number) => {
      // Reading goes on meanwhile, and a form's rows must be of one moment.
      const [record, target] = await formChanges.exclusively(async () => {
        const form = await db.forms.getOrRefuse(formId);
        const {filled, ...paths} = formPaths(form, number);
        return [await withFiles(await readRecord(db, form), paths), filled];
      });
      return {record, filled: await addFilledPdf(formId, target)};
    },
  };
};

/**
 * Makes the zip, and gives {path, name, size, formCount} with the titles of
 * the forms that went in `withoutPdf` or `withLostFiles`.
 */
export const exportAll = (services, job) =>
  services.storage.withScratch(async folder => {
    const {db, files, archive, storage} = services;
    const outbox = `${files.cacheDir}/backup`;
    await files.remove(outbox);

    const packer = createPacker(services, folder);
    const manifest = await startManifest(files, folder, await packer.shared());
    const formIds = await db.forms.allIds();
    const faults = {withoutPdf: [], withLostFiles: []};
    for (const [done, formId] of formIds.entries()) {
      job.report({stage: 'exporting', done, total: formIds.length});
      await breathe();
      if (job.stopped) {
        return null;
      }
      const {record, filled} = await packer.form(formId, done + 1);
      await manifest.add(record);
      if (Object.values(record.sizes).includes(null)) {
        faults.withLostFiles.push(record.form.title);
      } else if (!filled) {
        faults.withoutPdf.push(record.form.title);
      }
    }
    await manifest.finish();

    job.report({stage: 'zipping'});
    const name = `${strings.settings.zip.name(toDay(now()))}.zip`;
    const path = `${outbox}/${name}`;
    await files.makeDir(outbox);
    try {
      await archive.zip(folder, path);
    } catch (error) {
      await storage.discard(outbox);
      throw error;
    }
    const size = await files.size(path);
    return job.stopped
      ? null
      : {path, name, size, formCount: formIds.length, ...faults};
  });
