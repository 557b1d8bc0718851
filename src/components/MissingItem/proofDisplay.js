import Chip from 'common/Chip/Chip';
import strings from 'localization';
import {joinFacts} from 'localization/formats';

const words = strings.proofs;

const ICONS = {
  id_copy: 'idCard',
  proof_of_address: 'house',
  receipt: 'receipt',
  payment_proof: 'creditCard',
  guardian_signature: 'users',
  supporting_attachment: 'paperclip',
  signed_supporting_page: 'filePenLine',
};

const TONES = {
  likely: 'attention',
  possible: 'quiet',
  attached: 'accent',
  provided_elsewhere: 'accent',
  dismissed: 'quiet',
};

/** How a predicted item looks wherever it is listed, as ListRow props. */
export const proofRow = ({kind, state, likelihood}) => {
  const standing = state === 'open' ? likelihood : state;
  const tone = TONES[standing];
  return {
    tone,
    icon: ICONS[kind],
    label: words.kinds[kind],
    badge: <Chip tone={tone} label={words.standings[standing]} />,
  };
};

const proves = (form, file, prediction) =>
  form.links.some(
    link =>
      link.attachmentId === file.id && link.predictionId === prediction.id,
  );

export const filesFor = (form, prediction) =>
  form.attachments.filter(file => proves(form, file, prediction));

export const kindsProvedBy = (form, file) =>
  form.predictions
    .filter(prediction => proves(form, file, prediction))
    .map(({kind}) => words.kinds[kind]);

export const quotesOf = ({evidence}) =>
  evidence.filter(({source}) => source !== 'category');

/** One file may not cover all that the form lists, so the count of places stands beside it. */
export const proofHint = (form, prediction) => {
  const files = filesFor(form, prediction);
  const places = quotesOf(prediction).length;
  if (files.length) {
    return files.length > 1 || places > 1
      ? joinFacts(
          words.fileCount(files.length),
          places > 1 && words.askedIn(places),
        )
      : files[0].fileName;
  }
  return places
    ? strings.general.quote(prediction.triggerText)
    : words.byCategory(form.category);
};
