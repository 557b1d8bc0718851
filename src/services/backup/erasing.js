import AppError from 'utils/AppError';

/** Leaves the app as a fresh install has it. A page being read finds its form gone. */
export const eraseAll = async ({
  db,
  files,
  settings,
  storage,
  staging,
  formChanges,
  reading,
  events,
}) => {
  await staging.handOver(() =>
    formChanges.exclusively(async () => {
      // On a full device, this makes the room that deleting the rows needs.
      await files.clearTemporary();
      await storage.commit({statements: db.upkeep.removeEverything()});
    }),
  );
  events.emit('changed');
  reading.wake();
  try {
    await storage.sweep();
    await files.clearTemporary();
    await settings.clear();
    await db.upkeep.shrink();
  } catch (error) {
    throw new AppError('eraseUnfinished', {cause: error});
  }
};
