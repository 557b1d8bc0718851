import {defineRequest} from '../requests';

export const exportBackup = defineRequest('backup/export');
export const shareBackup = defineRequest('backup/share');
export const restoreBackup = defineRequest('backup/restore');
export const stopBackup = defineRequest('backup/stop');
export const deleteAllData = defineRequest('backup/deleteAll');
