import dayjs from 'dayjs';
import prettyBytes from 'pretty-bytes';
import AppError from 'utils/AppError';
import strings from '.';

export const describeError = error => {
  const words =
    (error instanceof AppError && strings.errors[error.code]) ||
    strings.errors.unknown;
  return typeof words === 'function' ? words(error.details) : words;
};

export const describeStep = nextStep =>
  strings.readiness.steps[nextStep.step](nextStep);

export const formatDate = date =>
  dayjs(date).format(dayjs().isSame(date, 'year') ? 'D MMM' : 'D MMM YYYY');

export const formatRecentDate = date => {
  if (dayjs().isSame(date, 'day')) {
    return strings.general.today;
  }
  return dayjs().subtract(1, 'day').isSame(date, 'day')
    ? strings.general.yesterday
    : formatDate(date);
};

export const formatSize = bytes => prettyBytes(bytes);

/** Joins the facts that are present with a middle dot. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
