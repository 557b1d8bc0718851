import {useState} from 'react';
import {FlatList} from 'react-native';
import StatusChip from 'common/Chip/StatusChip';
import {Column, Row} from 'common/Layout/Layout';
import Touch from 'common/Touch/Touch';
import {Label} from 'common/Typography/Typography';
import strings from 'localization';
import Checklist from '../Checklist/Checklist';
import PageStrip from '../Pages/PageStrip';
import NextStep from './NextStep';
import PageText from './PageText';
import ReadinessCard from './ReadinessCard';
import styles from './styles';

const Tabs = ({tab, onChoose}) => (
  <Row role="tablist" gap={24} style={styles.tabs}>
    {Object.entries(strings.form.tabs).map(([name, label]) => (
      <Touch
        key={name}
        role="tab"
        aria-selected={name === tab}
        style={[styles.tab, name === tab && styles.chosenTab]}
        onPress={() => onChoose(name)}>
        <Label color={name === tab ? 'accent' : 'quiet'}>{label}</Label>
      </Touch>
    ))}
  </Row>
);

const FormBody = ({form, go}) => {
  const [tab, setTab] = useState('checklist');
  const archived = form.status === 'archived';

  const overview = (
    <Column gap={12}>
      <Row wrap gap={12}>
        <Column style={styles.pages}>
          <PageStrip
            pages={form.pages}
            width={48}
            onPress={id => (archived ? go.page(id) : go.sheet('page', id))}
          />
        </Column>
        {archived ? (
          <StatusChip status={form.status} style={styles.statusChip} />
        ) : (
          <Touch
            aria-label={strings.form.statusButton(
              strings.form.statuses[form.status],
            )}
            style={styles.status}
            onPress={() => go.sheet('status')}>
            <StatusChip
              status={form.status}
              icon="chevronDown"
              style={styles.statusChip}
            />
          </Touch>
        )}
      </Row>
      <ReadinessCard form={form} />
      <NextStep form={form} go={go} />
      <Tabs tab={tab} onChoose={setTab} />
      {tab === 'checklist' && <Checklist form={form} go={go} />}
    </Column>
  );

  return (
    <FlatList
      data={tab === 'text' ? form.pages : []}
      initialNumToRender={3}
      windowSize={5}
      contentContainerStyle={styles.body}
      ListHeaderComponent={overview}
      renderItem={({item}) => <PageText page={item} />}
    />
  );
};

export default FormBody;
