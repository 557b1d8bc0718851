const FIRST_READ = 8 * 1024;

/** An image's type, stored size and EXIF orientation, without decoding it. */
export const readImageHeader = async (files, path, length = FIRST_READ) => {
  // image-meta makes a TextDecoder as it loads.
  await import('services/pdf/textDecoder');
  const {imageMeta} = await import('image-meta');
  const head = await files.read(path, {position: 0, length});
  try {
    return imageMeta(head);
  } catch (error) {
    if (head.length < length) {
      throw error;
    }
    // A camera can put megabytes of previews and depth maps before the size.
    return readImageHeader(files, path, length * 8);
  }
};
