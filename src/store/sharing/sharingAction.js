import {defineRequest} from '../requests';

export const preparePdf = defineRequest('sharing/prepare');
export const sharePdf = defineRequest('sharing/share');
