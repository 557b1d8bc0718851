import {useState} from 'react';
import List from 'common/Card/List';
import ListRow from 'common/Card/ListRow';
import Section from 'common/Card/Section';
import {Caption} from 'common/Typography/Typography';
import strings from 'localization';
import {deleteAllData, exportBackup, restoreBackup} from 'store/actions';
import ConfirmRemoval from '../Removal/ConfirmRemoval';
import ExportSheet from './ExportSheet';
import JobSheets from './JobSheets';
import PrivacySheet from './PrivacySheet';
import RestoreSheet from './RestoreSheet';
import styles from './styles';
import useJob from './useJob';

const YourData = () => {
  const exporting = useJob(exportBackup);
  const restoring = useJob(restoreBackup);
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const {data: words, privacy, exported, restored} = strings.settings;
  const busy = exporting.busy || restoring.busy;

  return (
    <>
      <Section title={words.title}>
        <List>
          <ListRow
            icon="upload"
            tone="accent"
            label={words.export}
            hint={words.exportHint}
            disabled={busy}
            onPress={exporting.start}
          />
          <ListRow
            icon="archiveRestore"
            tone="accent"
            label={words.restore}
            hint={words.restoreHint}
            disabled={busy}
            onPress={restoring.start}
          />
          <ListRow
            icon="shieldCheck"
            tone="accent"
            label={privacy.title}
            hint={strings.general.privacy}
            onPress={() => setOpen('privacy')}
          />
        </List>
        <Caption style={styles.note}>{words.note}</Caption>
      </Section>
      <List>
        <ListRow
          icon="trash2"
          color="danger"
          label={words.erase}
          disabled={busy}
          onPress={() => setOpen('erase')}
        />
      </List>
      <JobSheets
        job={exporting}
        failed={exported.failed}
        Result={ExportSheet}
      />
      <JobSheets
        job={restoring}
        failed={restored.failed}
        Result={RestoreSheet}
      />
      {open === 'privacy' && <PrivacySheet onClose={close} />}
      {open === 'erase' && (
        <ConfirmRemoval
          words={words.removal}
          action={deleteAllData}
          onClose={close}
        />
      )}
    </>
  );
};

export default YourData;
