import {StyleSheet, Text} from 'react-native';
import {colors, fonts} from 'theme';

const styles = StyleSheet.create({
  title: {fontFamily: fonts.semiBold, fontSize: 26, lineHeight: 36},
  heading: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26},
  strong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  note: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 19},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
  tag: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 18},
  centred: {textAlign: 'center'},
  wraps: {flexShrink: 1},
});

/** `color` is the name of a theme colour. */
const preset =
  (name, usualColor) =>
  ({color = usualColor, centred, style, ...props}) =>
    (
      <Text
        style={[
          styles[name],
          styles.wraps,
          {color: colors[color]},
          centred && styles.centred,
          style,
        ]}
        {...props}
      />
    );

export const Title = preset('title', 'ink');
export const Heading = preset('heading', 'ink');
export const Strong = preset('strong', 'ink');
export const Label = preset('label', 'ink');
export const Body = preset('body', 'ink');
export const Note = preset('note', 'quiet');
export const Caption = preset('caption', 'quiet');
export const Tag = preset('tag', 'quiet');
