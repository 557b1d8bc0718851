export const attachFiles = ({proofs}, {source, ...target}) =>
  proofs.attach(target, source);

export const linkAttachment = ({proofs}, {formId, linked, ...link}) =>
  linked ? proofs.link(formId, link) : proofs.unlink(formId, link);

export const setProofState = ({proofs}, {state, ...target}) =>
  proofs.setState(target, state);

export const removeAttachment = ({proofs}, attachment) =>
  proofs.remove(attachment);

export const locateFile = ({storage}, path) => storage.locate(path);
