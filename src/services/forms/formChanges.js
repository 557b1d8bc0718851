import {Mutex} from 'async-mutex';
import AppError from 'utils/AppError';
import {now} from 'utils/time';

/**
 * The one way in which a stored form changes: one change at a time, committed
 * with its files, checked again and announced.
 *
 * `build(form)` gives what `storage.commit` takes, plus `form`, the columns to set.
 */
export const createFormChanges = ({db, storage, checker, events}) => {
  const lock = new Mutex();

  const exclusively = work => lock.runExclusive(work);

  const withForm = (formId, work) =>
    exclusively(async () => {
      const form = await db.forms.getOrRefuse(formId);
      try {
        return await work(form);
      } finally {
        events.emit('changed');
      }
    });

  // `checkedWith` stays 0 until the verdict is stored, so a kill in between is mended at start-up.
  const record = (formId, build, {check = true} = {}) =>
    withForm(formId, async stored => {
      const {form, statements, ...files} = await build(stored);
      await storage.commit({
        ...files,
        statements: [
          statements,
          db.forms.update(formId, {...form, checkedWith: 0}),
        ],
      });
      if (check) {
        // The change itself is stored, so it must not be reported as failed.
        await checker.run(formId).catch(error => events.emit('trouble', error));
      }
    });

  const touch = (formId, build) =>
    record(formId, async stored => {
      if (stored.status === 'archived') {
        throw new AppError('archived');
      }
      const change = await build(stored);
      return {...change, form: {...change.form, updatedAt: now()}};
    });

  const edit = (formId, build) =>
    touch(formId, async stored => {
      const change = await build(stored);
      const status = stored.status === 'draft' ? 'needs_work' : stored.status;
      return {...change, form: {status, ...change.form}};
    });

  return {
    /** Runs `work()` while no form changes, and announces nothing. */
    exclusively,
    /** Runs `work(form)` while nothing else changes a form. */
    withForm,
    /** Runs the check alone. */
    check: formId => withForm(formId, () => checker.run(formId)),
    /** A change that the app makes by itself. */
    record,
    /** A change by the user. An archived form refuses it. */
    touch,
    /** A change by the user that also moves a draft to "needs work". */
    edit,
  };
};
