export * from './forms/formSelector';
export * from './importing/importingSelector';
export * from './library/librarySelector';
export * from './startup/startupSelector';
