import {memo} from 'react';
import TouchCard from 'common/Card/TouchCard';
import StatusChip from 'common/Chip/StatusChip';
import {Column, Row} from 'common/Layout/Layout';
import ScoreRing from 'common/Progress/ScoreRing';
import {Caption, Note, Strong} from 'common/Typography/Typography';
import useLayout from 'hooks/useLayout';
import {formatRecentDate, joinFacts} from 'localization/formats';
import Thumbnail from '../Pages/Thumbnail';
import styles from './styles';

const FormCard = ({card, selected, onOpen}) => (
  <TouchCard
    selected={selected}
    style={styles.card}
    onPress={() => onOpen(card.id)}>
    {!useLayout().largeText && <Thumbnail page={card.cover} width={48} />}
    <Column grow gap={2}>
      <Strong numberOfLines={2}>{card.title}</Strong>
      <Note numberOfLines={2}>{joinFacts(card.issuer, card.category)}</Note>
      <Row wrap style={styles.cardFoot}>
        <StatusChip status={card.status} />
        <Caption>{formatRecentDate(card.updatedAt)}</Caption>
      </Row>
    </Column>
    <ScoreRing form={card} />
  </TouchCard>
);

export default memo(FormCard);
