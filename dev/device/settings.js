const all = () => JSON.parse(localStorage.getItem('settings') ?? '{}');

export const settings = {
  get: async key => all()[key] ?? null,
  set: async (key, value) =>
    localStorage.setItem('settings', JSON.stringify({...all(), [key]: value})),
  clear: async () => localStorage.removeItem('settings'),
};
