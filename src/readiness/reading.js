const FEWEST_CHARACTERS = 20;
const LOWEST_CONFIDENCE = 0.4;
const CONFIRM_BELOW = 60;

export const isUnclear = ({text, confidence}) =>
  text.trim().length < FEWEST_CHARACTERS || confidence < LOWEST_CONFIDENCE;

export const isChecked = ({ocrState}) =>
  ocrState === 'done' || ocrState === 'partial';

export const needsReadyConfirm = form =>
  !isChecked(form) || form.readinessScore < CONFIRM_BELOW;

export const ocrStateOf = pages => {
  const count = state => pages.filter(page => page.readState === state).length;
  const pending = count('pending');
  const unclear = count('unclear');
  if (pending === pages.length) {
    return 'pending';
  }
  if (pending > 0) {
    return 'running';
  }
  if (unclear === pages.length) {
    return 'failed';
  }
  return unclear > 0 ? 'partial' : 'done';
};
