import {RULES_VERSION, studyPage} from 'readiness';
import {addTurns, turnBox} from 'utils/boxes';

const turnEveryBox = (findings, turn) =>
  JSON.parse(JSON.stringify(findings), (key, value) =>
    value?.w === undefined ? value : turnBox(value, turn),
  );

/**
 * What the rules find on a page. Lines are stored the way their text reads;
 * findings follow the page as it is shown, as marks do.
 */
export const findingsOf = ({lines, widgets, textTurn}) => {
  const found = studyPage({lines, widgets});
  return {
    ...(textTurn ? turnEveryBox(found, addTurns(0, -textTurn)) : found),
    rulesVersion: RULES_VERSION,
  };
};

export const needsStudy = ({readState, findings}) =>
  readState !== 'pending' && findings?.rulesVersion !== RULES_VERSION;
