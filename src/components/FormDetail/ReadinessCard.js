import {useState} from 'react';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {Column, Row} from 'common/Layout/Layout';
import ScoreRing from 'common/Progress/ScoreRing';
import Touch from 'common/Touch/Touch';
import {Caption, Label, Note} from 'common/Typography/Typography';
import useLayout from 'hooks/useLayout';
import strings from 'localization';
import {isChecked} from 'readiness';
import {colors} from 'theme';
import InkQuestion from '../Checklist/InkQuestion';
import {signatureState} from '../Checklist/signatureState';
import styles from './styles';

const words = strings.readiness;
const FULL_SCORE = 100;

const Sum = ({label, amount, Words = Note}) => (
  <Row spread>
    <Words color="ink">{label}</Words>
    <Label style={styles.amount}>{amount}</Label>
  </Row>
);

const Arithmetic = ({form: {scoreLines, readinessScore}}) => (
  <Column gap={6} testID="score-lines" style={styles.arithmetic}>
    <Sum label={words.start} amount={FULL_SCORE} />
    {scoreLines.map(line => (
      <Sum
        key={line.kind ?? line.code}
        label={words.scoreLines[line.code](line)}
        amount={words.minus(-line.points)}
      />
    ))}
    <Sum
      Words={Label}
      label={readinessScore ? words.total : words.totalAtFloor}
      amount={words.percent(readinessScore)}
    />
    <Caption>{words.caveat}</Caption>
  </Column>
);

const ReadinessCard = ({form}) => {
  const [open, setOpen] = useState(false);
  const {largeText} = useLayout();
  const checked = isChecked(form);
  const reading = form.nextStep.step === 'reading';
  const figures = {
    missing: form.missingCount,
    signature: words.signatureStates[signatureState(form)],
    fields: form.fieldsToReview,
    confidence: words.confidences[form.attachmentConfidence],
  };

  const summary = (
    <Row gap={16} style={largeText && styles.stacked}>
      <ScoreRing large form={form} />
      <Row wrap style={[styles.figures, !largeText && styles.besideRing]}>
        {Object.entries(figures).map(([name, value]) => (
          <Column key={name} testID={name} style={styles.figure}>
            <Label>{reading ? words.unknown : value}</Label>
            <Caption>{words[name]}</Caption>
          </Column>
        ))}
      </Row>
    </Row>
  );

  return (
    <Card gap={12} testID="readiness">
      {checked ? (
        <Touch
          aria-expanded={open}
          accessibilityHint={words.explain}
          onPress={() => setOpen(!open)}>
          {summary}
          <Column style={styles.disclosure}>
            <Icon
              name={open ? 'chevronUp' : 'chevronDown'}
              size={18}
              color={colors.quiet}
            />
          </Column>
        </Touch>
      ) : (
        summary
      )}
      {checked && open && <Arithmetic form={form} />}
      {form.inkQuestion && form.status !== 'archived' && (
        <InkQuestion form={form} />
      )}
    </Card>
  );
};

export default ReadinessCard;
