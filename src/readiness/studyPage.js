import {findFields} from './fields/findFields';
import {findOfficeParts} from './officeParts';
import {findMentions} from './proofs/findMentions';
import {rateSigning} from './signature';
import {toParagraphs} from './text/paragraphs';
import {toRows} from './text/rows';
import {toSentences} from './text/sentences';

/** Raise this with any change to what `studyPage` finds: stored findings are then remade. */
export const RULES_VERSION = 10;

/** All the text work for one page. The result is plain JSON, made to be stored. */
export const studyPage = ({lines, widgets = []}) => {
  const rows = toRows(lines.filter(line => line.text.trim() !== ''));
  const sentences = toParagraphs(rows).flatMap(toSentences);
  const isForOffice = findOfficeParts(sentences);
  const forApplicant = sentences.filter(
    ({paragraph, says}) => says.toReader || !isForOffice(paragraph.box),
  );
  return {
    ...findMentions(forApplicant),
    signing: rateSigning(sentences, isForOffice),
    fields: findFields({rows, widgets, isForOffice}),
  };
};
