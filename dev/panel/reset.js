// The database holds its files open, so they are wiped on the way back in.

export const requestReset = () => {
  sessionStorage.setItem('reset', 'yes');
  location.reload();
};

export const resetIfRequested = async ({settings}) => {
  if (sessionStorage.getItem('reset')) {
    sessionStorage.removeItem('reset');
    await settings.clear();
    const root = await navigator.storage.getDirectory();
    for (const name of await Array.fromAsync(root.keys())) {
      await root.removeEntry(name, {recursive: true});
    }
  }
};
