import {SAMPLE_FORMS} from './texts.mjs';
import {typeset} from './typeset.mjs';

export const sampleFiles = () =>
  Promise.all(
    Object.entries(SAMPLE_FORMS).map(
      async ([name, pages]) => new File([await typeset(...pages)], name),
    ),
  );
