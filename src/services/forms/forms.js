import {PROOF_KINDS, RULES_VERSION} from 'readiness';
import {checked, detailsRules} from 'utils/inputRules';
import {now} from 'utils/time';

const columnsFor = (status, form) =>
  status === 'archived'
    ? {status, statusBeforeArchive: form.status}
    : {
        status,
        submittedAt: status === 'submitted' ? form.submittedAt ?? now() : null,
      };

const inSpecOrder = (a, b) =>
  PROOF_KINDS.indexOf(a.kind) - PROOF_KINDS.indexOf(b.kind);

export const createForms = ({db, storage, formChanges, reading}) => ({
  /** All that Form Detail shows. */
  load: async formId => {
    const [form, pages, annotations, predictions, attachments, links] =
      await Promise.all([
        db.forms.getOrRefuse(formId),
        db.pages.ofForm(formId, ['findings']),
        db.annotations.boxesOfForm(formId),
        db.predictions.ofForm(formId),
        db.attachments.ofForm(formId),
        db.proofLinks.ofForm(formId),
      ]);
    return {
      ...form,
      readingError: reading.stoppedBy(),
      pages,
      annotations,
      attachments,
      links,
      predictions: predictions.filter(({hidden}) => !hidden).sort(inSpecOrder),
    };
  },

  /** Naming a form right after its import is not yet work on it. */
  saveDetails: async (formId, input, {titleTyped, justImported}) => {
    const details = checked(detailsRules, input);
    await formChanges.edit(formId, form => {
      const changed = Object.keys(details).some(
        key => details[key] !== form[key],
      );
      return {
        form: {
          ...details,
          ...((justImported || !changed) && {status: form.status}),
          titleTyped: form.titleTyped || titleTyped,
          detailsSaved: true,
        },
      };
    });
  },

  setStatus: (formId, status) =>
    formChanges.touch(formId, form => ({form: columnsFor(status, form)})),

  unarchive: formId =>
    formChanges.record(formId, ({status, statusBeforeArchive}) => ({
      form: {
        status: statusBeforeArchive ?? status,
        statusBeforeArchive: null,
        updatedAt: now(),
      },
    })),

  waiveSignature: (formId, signatureWaived) =>
    formChanges.edit(formId, () => ({form: {signatureWaived}})),

  /** Answers for the pen marks on a page. Null asks the question again. */
  answerInk: (formId, pageId, isSignature) =>
    formChanges.edit(formId, async () => ({
      statements: (await db.annotations.boxesOfPage(pageId))
        .filter(({type}) => type === 'ink')
        .map(({id}) => db.annotations.update(id, {isSignature})),
    })),

  /** Also takes up reading that a full storage had stopped. */
  recheck: formId => {
    reading.wake();
    return formChanges.check(formId);
  },

  recheckOutdated: async () => {
    for (const formId of await db.forms.idsCheckedBefore(RULES_VERSION)) {
      await formChanges.check(formId);
    }
  },

  remove: formId =>
    formChanges.withForm(formId, async () => {
      const pages = await db.pages.ofForm(formId);
      const attachments = await db.attachments.ofForm(formId);
      await storage.commit({
        statements: db.forms.remove(formId),
        obsolete: [
          ...pages.map(({sourcePath}) => sourcePath),
          ...attachments.map(({path}) => path),
        ],
      });
      reading.wake();
    }),
});
