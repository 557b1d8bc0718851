export const searchQueries = () => ({});
