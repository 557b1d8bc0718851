import {CATEGORY_DEFAULTS} from '../rules/papers';
import {findTypedMentions, underHeading} from './findMentions';

export const PROOF_KINDS = [
  'id_copy',
  'proof_of_address',
  'receipt',
  'payment_proof',
  'guardian_signature',
  'supporting_attachment',
  'signed_supporting_page',
];

const OFF_PAGE = {pageId: null, page: null};

const mentionsOn = ({mentions, runOn}, openList) =>
  runOn && openList && (openList.marker ?? runOn.marker) === runOn.marker
    ? [
        ...runOn.mentions.map(item => underHeading(item, openList.quote)),
        ...mentions,
      ]
    : mentions;

const fromPages = pages =>
  pages.map(({id, findings}, index) => ({
    source: 'page',
    pageId: id,
    page: index + 1,
    isClaim: pages[0].findings?.isClaim,
    mentions: findings
      ? mentionsOn(findings, pages[index - 1]?.findings?.openList)
      : [],
  }));

const fromTyped = (source, text) => ({
  source,
  ...OFF_PAGE,
  mentions: text ? findTypedMentions(text) : [],
});

const fromCategory = category => ({
  source: 'category',
  ...OFF_PAGE,
  mentions: (CATEGORY_DEFAULTS.get(category?.toLowerCase()) ?? []).map(
    kind => ({
      sentence: '',
      boxes: [],
      proofs: [{kind, likelihood: 'possible', rank: 0, start: 0, end: 0}],
    }),
  ),
});

const evidenceFor = (kind, found) => {
  const seen = new Set();
  return found
    .filter(({proof}) => proof.kind === kind)
    .sort((a, b) => b.proof.rank - a.proof.rank || a.order - b.order)
    .filter(({mention}) => {
      const wording = mention.sentence.toLowerCase();
      return !seen.has(wording) && seen.add(wording);
    })
    .map(({place, mention, proof}) => ({
      source: place.source,
      pageId: place.pageId,
      page: place.page,
      sentence: mention.sentence,
      start: proof.start,
      end: proof.end,
      likelihood: proof.likelihood,
      boxes: mention.boxes,
    }));
};

/** One prediction for each kind that is mentioned, in the state the user left it. */
export const predict = (form, ocrState) => {
  const hasFailed = ocrState === 'failed';
  const found = [];
  [
    ...(hasFailed ? [] : fromPages(form.pages)),
    fromTyped('title', form.titleTyped || hasFailed ? form.title : ''),
    fromTyped('notes', form.notes),
    fromCategory(form.category),
  ].forEach(place =>
    place.mentions.forEach(mention =>
      mention.proofs
        .filter(proof => !(proof.unlessClaim && place.isClaim))
        .forEach(proof =>
          found.push({place, mention, proof, order: found.length}),
        ),
    ),
  );

  return PROOF_KINDS.map(kind => ({kind, evidence: evidenceFor(kind, found)}))
    .filter(({evidence}) => evidence.length > 0)
    .map(({kind, evidence}) => ({
      kind,
      likelihood: evidence[0].likelihood,
      triggerText: evidence[0].sentence,
      state: form.predictions.find(old => old.kind === kind)?.state ?? 'open',
      evidence,
    }));
};
