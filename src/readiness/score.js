const COST = {likely: 15, possible: 7, signature: 20, field: 3};
const FIELDS_COST_AT_MOST = 30;

export const scoreForm = ({open, isUnsigned, fieldsToReview}) => {
  const linesFor = code =>
    open
      .filter(({likelihood}) => likelihood === code)
      .map(({kind}) => ({code, kind, points: -COST[code]}));
  const scoreLines = [...linesFor('likely'), ...linesFor('possible')];
  if (isUnsigned) {
    scoreLines.push({code: 'signature', points: -COST.signature});
  }
  if (fieldsToReview > 0) {
    const cost = fieldsToReview * COST.field;
    scoreLines.push({
      code: 'fields',
      count: fieldsToReview,
      capped: cost > FIELDS_COST_AT_MOST,
      points: -Math.min(cost, FIELDS_COST_AT_MOST),
    });
  }
  const total = scoreLines.reduce((sum, {points}) => sum + points, 100);
  return {readinessScore: Math.max(0, total), scoreLines};
};

export const rateAttachments = ({
  predictions,
  open,
  attachmentCount,
  wasRead,
}) => {
  if (!wasRead) {
    return 'low';
  }
  if (predictions.length === 0 || (open.length === 0 && attachmentCount > 0)) {
    return 'high';
  }
  const someResolved = open.length < predictions.length;
  const onlyPossible = open.every(item => item.likelihood === 'possible');
  return someResolved || onlyPossible ? 'medium' : 'low';
};
