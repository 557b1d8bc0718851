// The Android and iOS projects name these too, and a test keeps them in step.
export const APP_ID = 'app.readyleaf';
export const APP_GROUP = `group.${APP_ID}`;
