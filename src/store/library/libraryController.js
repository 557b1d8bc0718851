const LAST_GROUP = 'lastGroup';

export const loadLibrary = async ({db}, {group, limit}) => {
  const [counts, cards] = await Promise.all([
    db.library.counts(),
    db.library.cards(group, limit),
  ]);
  return {counts, cards};
};

export const recallGroup = ({settings}) => settings.get(LAST_GROUP);

export const chooseGroup = ({settings}, group) =>
  settings.set(LAST_GROUP, group);

export const findOpenForms = ({db}, words) => db.library.findOpen(words);
