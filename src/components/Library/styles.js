import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  search: {marginHorizontal: 16},
  tabScroller: {flexGrow: 0, flexShrink: 0},
  tabs: {gap: 8, paddingHorizontal: 16, paddingVertical: 12},
  cards: {flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingBottom: 96},
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  cardFoot: {marginTop: 2, rowGap: 2},
  headerAdd: {marginRight: 8},
  floatingAdd: {
    position: 'absolute',
    right: 16,
    bottom: 20,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: 16,
    boxShadow: '0 4px 12px rgba(11, 31, 46, 0.22)',
  },
});
