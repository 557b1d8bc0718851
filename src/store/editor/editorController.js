export const loadMarks = ({annotations}, {formId}) =>
  annotations.ofForm(formId);

export const loadPaper = async ({annotations}, {pageId, version}) => ({
  ...(await annotations.paperOf(pageId)),
  version,
});

export const saveMarks = ({annotations}, {formId, changes}) =>
  annotations.save(formId, changes);
