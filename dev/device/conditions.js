/** What the dev panel can make go wrong. */
export const conditions = {
  cameraDenied: false,
  photosDenied: false,
  storageFull: false,
};

export const needRoom = () => {
  if (conditions.storageFull) {
    throw new Error('ENOSPC (No space left on device)');
  }
};
