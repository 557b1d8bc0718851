export const loadForm = ({forms}, formId) => forms.load(formId);

export const saveDetails = ({forms}, {formId, details, ...how}) =>
  forms.saveDetails(formId, details, how);

export const setStatus = ({forms}, {formId, status}) =>
  forms.setStatus(formId, status);

export const unarchiveForm = ({forms}, formId) => forms.unarchive(formId);

export const waiveSignature = ({forms}, {formId, waived}) =>
  forms.waiveSignature(formId, waived);

export const answerInk = ({forms}, {formId, pageId, isSignature}) =>
  forms.answerInk(formId, pageId, isSignature);

export const recheckForm = ({forms}, formId) => forms.recheck(formId);

export const deleteForm = ({forms}, formId) => forms.remove(formId);
