import {v4 as uuid} from 'uuid';
import {assessForm, RULES_VERSION} from 'readiness';
import {createPacer} from 'utils/time';
import {asShown, needsStudy, study} from './findings';

/** Runs the readiness check on a stored form and stores its verdict. */
export const createChecker = ({db, storage}) => {
  const studiedPages = async formId => {
    const pages = await db.pages.ofForm(formId, ['findings']);
    const statements = [];
    const pause = createPacer();
    for (const page of pages.filter(needsStudy)) {
      page.findings = asShown(
        study(await db.pages.get(page.id)),
        page.textTurn,
      );
      statements.push(db.pages.update(page.id, {findings: page.findings}));
      await pause();
    }
    return {pages, statements};
  };

  // A resolved item whose kind is gone is only hidden, in case it returns.
  const replacePredictions = (formId, stored, found) => [
    found.map(prediction => {
      const earlier = stored.find(({kind}) => kind === prediction.kind);
      return earlier
        ? db.predictions.update(earlier.id, {...prediction, hidden: false})
        : db.predictions.insert({...prediction, id: uuid(), formId});
    }),
    stored
      .filter(earlier => !found.some(({kind}) => kind === earlier.kind))
      .map(({id, state}) =>
        state === 'open'
          ? db.predictions.remove(id)
          : db.predictions.update(id, {hidden: true}),
      ),
  ];

  return {
    run: async formId => {
      const [form, studied, annotations, stored, attachments] =
        await Promise.all([
          db.forms.get(formId),
          studiedPages(formId),
          db.annotations.boxesOfForm(formId),
          db.predictions.ofForm(formId),
          db.attachments.ofForm(formId),
        ]);
      const {predictions, ...verdict} = assessForm({
        ...form,
        pages: studied.pages,
        annotations,
        predictions: stored,
        attachmentCount: attachments.length,
      });
      await storage.commit({
        statements: [
          studied.statements,
          replacePredictions(formId, stored, predictions),
          db.forms.update(formId, {...verdict, checkedWith: RULES_VERSION}),
        ],
      });
    },
  };
};
