export const exportBackup = ({backup}, {onProgress}) =>
  backup.exportAll(onProgress);

export const shareBackup = ({backup}, path) => backup.share(path);

export const restoreBackup = ({backup}, {onProgress}) =>
  backup.restore(onProgress);

export const stopBackup = ({backup}) => backup.stop();

export const deleteAllData = ({backup}) => backup.eraseAll();
