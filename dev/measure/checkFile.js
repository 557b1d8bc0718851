import {describeError, describeStep} from 'localization/formats';
import {incomingFrom} from '../device/incoming';
import {started} from './services';

const DETAILS = {title: 'Form', category: 'General'};

/** Takes a file from import to verdict, and gives what check-forms prints for it. */
export const checkFile = async file => {
  const {db, forms, importer, reading, staging} = await started;
  const began = performance.now();
  const elapsed = () => Math.round(performance.now() - began);

  const {refusals} = await staging.receiveShare([incomingFrom(file)]);
  if (refusals.length) {
    return {refused: describeError(refusals[0].error), ms: elapsed()};
  }
  const [formId] = await importer.addForms();
  await forms.saveDetails(formId, DETAILS, {
    titleTyped: true,
    justImported: true,
  });
  await reading.wake();
  const ms = elapsed();

  const form = await forms.load(formId);
  const pages = await db.pages.ofForm(formId, ['ocrText']);
  await forms.remove(formId);
  return {
    refused: null,
    pageCount: form.pageCount,
    ocrState: form.ocrState,
    text: pages.map(({ocrText}) => ocrText).join('\n\n'),
    signatureExpected: form.signatureExpected,
    fieldsToReview: form.fieldsToReview,
    predictions: form.predictions.map(
      ({kind, likelihood, triggerText, evidence}) => ({
        kind,
        likelihood,
        triggerText,
        page: evidence[0]?.page ?? null,
      }),
    ),
    readinessScore: form.readinessScore,
    nextStep: describeStep(form.nextStep),
    suggestedTitle: form.suggestedTitle,
    ms,
  };
};
