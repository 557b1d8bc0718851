export const createBackup = () => ({});
