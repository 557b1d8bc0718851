import LocalizedStrings from 'localized-strings';
import en from './en';

export default new LocalizedStrings(
  {en},
  {customLanguageInterface: () => 'en'},
);
