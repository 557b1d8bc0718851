import {RULES_VERSION, studyPage} from 'readiness';
import {reverseTurn, turnBox} from 'utils/boxes';

/** What the rules find in a page's lines and fillable fields. */
export const study = ({lines, widgets}) => ({
  ...studyPage({lines, widgets}),
  rulesVersion: RULES_VERSION,
});

/** Lines are stored the way their text reads. Findings, like marks, follow the page as it is shown. */
export const asShown = (findings, textTurn) =>
  textTurn
    ? JSON.parse(JSON.stringify(findings), (key, value) =>
        value?.w === undefined ? value : turnBox(value, reverseTurn(textTurn)),
      )
    : findings;

export const needsStudy = ({readState, findings}) =>
  readState !== 'pending' && findings?.rulesVersion !== RULES_VERSION;
