/** The first thing left to do, and the page where it is done. */
export const chooseNextStep = ({
  pages,
  ocrState,
  unsignedPage,
  missing,
  review,
}) => {
  if (ocrState === 'pending' || ocrState === 'running') {
    return {step: 'reading'};
  }
  const unclear = pages.filter(
    page => page.readState === 'unclear' && !page.markedFine,
  );
  if (unclear.length > 0) {
    return {step: 'unclear', count: unclear.length, pageId: unclear[0].id};
  }
  if (unsignedPage) {
    return {step: 'sign', pageId: unsignedPage.id};
  }
  if (missing.length > 0) {
    return {step: 'attach', kind: missing[0].kind};
  }
  if (review.count > 0) {
    return {step: 'review', ...review};
  }
  return {step: ocrState === 'failed' ? 'unread' : 'ready'};
};

export const suggestStatus = ({step}, fieldsToReview) => {
  if (step === 'ready') {
    return 'ready_to_submit';
  }
  return step === 'attach' && fieldsToReview === 0
    ? 'waiting_attachments'
    : null;
};
