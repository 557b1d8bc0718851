export const colors = {
  ink: '#0B1F2E',
  quiet: '#56646F',
  accent: '#0E7466',
  accentTint: '#E2F2EE',
  attention: '#8A5200',
  attentionTint: '#FDF0D9',
  canvas: '#F4F5F4',
  card: '#FFFFFF',
  line: '#E0E4E3',
  outline: '#C5CDCB',
  quietTint: '#ECEEED',
  marker: '#FCE999',
  danger: '#B3261E',
  inkTint: '#273946',
  quietOnInk: '#B9C6CF',
  accentOnInk: '#7FD6C2',
};

/** Pairs of a text colour and the ground that it is read on. */
export const tones = {
  quiet: {color: colors.quiet, backgroundColor: colors.quietTint},
  accent: {color: colors.accent, backgroundColor: colors.accentTint},
  attention: {color: colors.attention, backgroundColor: colors.attentionTint},
  onInk: {color: colors.card, backgroundColor: colors.inkTint},
};

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  onForms: 'Arimo-Regular',
};

export const radii = {page: 4, field: 8, card: 12, sheet: 20};

export const sizes = {touch: 44, control: 48, column: 640};
