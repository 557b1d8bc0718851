export const createPdfExport = () => ({});
