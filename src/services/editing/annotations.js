export const createAnnotations = () => ({});
