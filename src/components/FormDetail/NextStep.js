import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import IconTile from 'common/Icon/IconTile';
import {Column} from 'common/Layout/Layout';
import Notice from 'common/Message/Notice';
import Touch from 'common/Touch/Touch';
import {Caption, Strong} from 'common/Typography/Typography';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {describeStep, formatDate} from 'localization/formats';
import {unarchiveForm} from 'store/actions';
import {colors} from 'theme';
import ReadingProgress from '../Pages/ReadingProgress';
import styles from './styles';
import useStatusChange from './useStatusChange';

const words = strings.form;

/** The banner that says what to do next, and goes to where that is done. */
const NextStep = ({form, go}) => {
  const changeStatus = useStatusChange(form, go);
  const unarchive = useRequest(unarchiveForm);
  const {step, kind, pageId} = form.nextStep;
  const markAs = status => () => changeStatus(status);
  const submitted =
    form.submittedAt && words.submittedOn(formatDate(form.submittedAt));

  if (form.status === 'archived') {
    return (
      <Notice
        tone="quiet"
        icon="archive"
        title={submitted}
        text={strings.errors.archived}>
        <Button
          kind="link"
          label={words.unarchive}
          onPress={() => unarchive.run(form.id)}
        />
      </Notice>
    );
  }
  if (form.status === 'submitted') {
    return (
      <Notice tone="accent" icon="send" text={submitted}>
        <Button
          kind="link"
          label={words.archive}
          onPress={markAs('archived')}
        />
      </Notice>
    );
  }
  if (step === 'reading') {
    return (
      <Card>
        <ReadingProgress form={form} />
      </Card>
    );
  }

  const item = form.predictions.find(prediction => prediction.kind === kind);
  const [icon, onPress, label = describeStep(form.nextStep)] = {
    unclear: ['scanLine', () => go.sheet('page', pageId)],
    sign: ['signature', () => go.editor('sign', pageId)],
    attach: ['paperclip', () => go.sheet('proof', item.id)],
    review: ['textCursorInput', () => go.editor('review', pageId)],
    unread: ['eye', () => go.page(form.pages[0].id)],
    ready:
      form.status === 'ready_to_submit'
        ? ['send', () => go.sheet('status'), words.sendIt]
        : ['check', markAs('ready_to_submit')],
  }[step];

  return (
    <Column gap={6}>
      <Touch testID="next-step" style={styles.banner} onPress={onPress}>
        <IconTile name={icon} tone="onInk" />
        <Column grow aria-live="polite">
          <Caption color="quietOnInk">{strings.readiness.nextStep}</Caption>
          <Strong color="card">{label}</Strong>
        </Column>
        <Icon name="chevronRight" color={colors.card} />
      </Touch>
      {form.possibleCount > 0 && (
        <Caption>{strings.readiness.possible(form.possibleCount)}</Caption>
      )}
    </Column>
  );
};

export default NextStep;
