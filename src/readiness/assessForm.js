import {countOpenFields} from './fields/openFields';
import {chooseNextStep, suggestStatus} from './nextStep';
import {predict} from './proofs/predict';
import {ocrStateOf} from './reading';
import {rateAttachments, scoreForm} from './score';
import {checkSignature} from './signature';

/**
 * The verdict on a whole form. It reads each page's stored findings and no page
 * text, so it is cheap enough to run after every edit.
 */
export const assessForm = form => {
  const {pages, annotations, attachmentCount} = form;
  const ocrState = ocrStateOf(pages);
  const predictions = predict(form, ocrState);
  const open = predictions.filter(({state}) => state === 'open');
  const missing = open.filter(({likelihood}) => likelihood === 'likely');
  const {pageToSign, ...signature} = checkSignature(form);
  const isUnsigned =
    signature.signatureExpected && !signature.signatureDetected;
  const review = countOpenFields(pages, annotations);
  const nextStep = chooseNextStep({
    pages,
    ocrState,
    unsignedPage: isUnsigned ? pageToSign : null,
    missing,
    review,
  });

  return {
    ocrState,
    predictions,
    ...signature,
    fieldsToReview: review.count,
    missingCount: missing.length,
    possibleCount: open.length - missing.length,
    ...scoreForm({open, isUnsigned, fieldsToReview: review.count}),
    attachmentConfidence: rateAttachments({
      predictions,
      open,
      attachmentCount,
      wasRead: pages.some(page => page.readState === 'read'),
    }),
    nextStep,
    suggestedStatus: suggestStatus(nextStep, review.count),
  };
};
