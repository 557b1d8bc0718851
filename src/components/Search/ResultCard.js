import {memo} from 'react';
import {Keyboard} from 'react-native';
import TouchCard from 'common/Card/TouchCard';
import StatusChip from 'common/Chip/StatusChip';
import {Row} from 'common/Layout/Layout';
import Marked from 'common/Typography/Marked';
import {Caption, Note, Strong} from 'common/Typography/Typography';
import useLayout from 'hooks/useLayout';
import strings from 'localization';
import {formatDate} from 'localization/formats';
import styles from './styles';

const marked = parts =>
  parts.map((part, at) =>
    part.marked ? <Marked key={at}>{part.text}</Marked> : part.text,
  );

const ResultCard = ({result, selected, showsDueDate, onOpen}) => {
  const {id, title, issuer, category, snippet, status, dueDate} = result;
  const lines = useLayout().largeText ? 4 : 2;
  const {dates, on} = strings.search;

  return (
    <TouchCard
      testID="result"
      selected={selected}
      style={styles.card}
      onPress={() => {
        Keyboard.dismiss();
        onOpen(id);
      }}>
      <Strong numberOfLines={lines}>{marked(title)}</Strong>
      <Note numberOfLines={lines}>
        {marked(issuer)}
        {issuer.length > 0 && ' · '}
        {marked(category)}
      </Note>
      {snippet.length > 0 && (
        <Note color="ink" numberOfLines={lines} style={styles.spaced}>
          {marked(snippet)}
        </Note>
      )}
      <Row wrap style={styles.spaced}>
        <StatusChip status={status} />
        <Caption>
          {showsDueDate && dueDate
            ? on(dates.due, formatDate(dueDate))
            : on(dates.added, formatDate(result.createdAt))}
        </Caption>
      </Row>
    </TouchCard>
  );
};

export default memo(ResultCard);
