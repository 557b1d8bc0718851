export const createSignatures = () => ({});
