import {isChecked} from 'readiness';

export const signatureState = form => {
  if (form.signatureDetected) {
    return 'detected';
  }
  if (form.signatureWaived) {
    return 'waived';
  }
  if (form.signatureExpected) {
    return 'missing';
  }
  return isChecked(form) ? 'unasked' : 'unknown';
};
