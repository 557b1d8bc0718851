export const createSearch = () => ({});
