export const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_PAGES = 200;
export const MAX_MEGAPIXELS = 250;
export const MAX_SIGNATURES = 5;
export const MAX_TITLE_LENGTH = 120;
export const MAX_ISSUER_LENGTH = 80;
export const MAX_NAME_LENGTH = 40;
