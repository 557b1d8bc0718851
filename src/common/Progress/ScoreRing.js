import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import strings from 'localization';
import {isChecked} from 'readiness';
import {colors} from 'theme';
import {Caption, Strong} from '../Typography/Typography';

/** A form's readiness. One that was not read shows words, never a percentage. */
const ScoreRing = ({form, large}) => {
  const checked = isChecked(form);
  const pending = (
    <Caption centred maxFontSizeMultiplier={1.2} style={styles.words}>
      {strings.readiness[form.ocrState === 'failed' ? 'notChecked' : 'reading']}
    </Caption>
  );
  if (!checked && !large) {
    return pending;
  }

  const [size, thickness] = large ? [92, 8] : [52, 4];
  const radius = (size - thickness) / 2;
  const around = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth: thickness,
    fill: 'none',
  };

  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <Svg width={size} height={size} style={styles.drawing} aria-hidden>
        <Circle {...circle} stroke={colors.line} />
        {checked && form.readinessScore > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(around * form.readinessScore) / 100, around]}
          />
        )}
      </Svg>
      {checked ? (
        <Strong
          maxFontSizeMultiplier={1.2}
          style={large ? styles.large : styles.small}>
          {strings.readiness.percent(form.readinessScore)}
        </Strong>
      ) : (
        pending
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  words: {maxWidth: 72},
  small: {fontSize: 12, lineHeight: 18},
  large: {fontSize: 22, lineHeight: 30},
});

export default ScoreRing;
