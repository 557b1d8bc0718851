export const loadSignatures = ({signatures}) => signatures.list();

export const addSignature = async ({signatures}, {capture, ...drawing}) =>
  signatures.add({...drawing, png: await capture()});

export const renameSignature = ({signatures}, {id, name}) =>
  signatures.rename(id, name);

export const deleteSignature = ({signatures}, signature) =>
  signatures.remove(signature);
