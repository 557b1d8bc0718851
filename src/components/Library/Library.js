import {FlatList} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import IconButton from 'common/Button/IconButton';
import PickerButton from 'common/Field/PickerButton';
import {Column} from 'common/Layout/Layout';
import EmptyState from 'common/Message/EmptyState';
import Waiting from 'common/Message/Waiting';
import TopBar from 'common/Screen/TopBar';
import useLayout from 'hooks/useLayout';
import useOpenForm from 'hooks/useOpenForm';
import strings from 'localization';
import {openImport, showMoreCards} from 'store/actions';
import {selectLibrary, selectLibraryIsEmpty} from 'store/selectors';
import FirstRun from './FirstRun';
import FormCard from './FormCard';
import GroupTabs from './GroupTabs';
import styles from './styles';

const Library = ({onSearch, onSettings}) => {
  const dispatch = useDispatch();
  const openForm = useOpenForm();
  const {split, rail, largeText} = useLayout();
  const {group, counts, cards, error, paneFormId} = useSelector(selectLibrary);
  const noForms = useSelector(selectLibraryIsEmpty);
  const loadMore = () => dispatch(showMoreCards());

  const inHeader = rail && !largeText;
  const addButton = style => (
    <Button
      icon="plus"
      label={strings.library.addForm}
      style={style}
      onPress={() => dispatch(openImport())}
    />
  );
  const emptyGroup = cards ? (
    <EmptyState icon="leaf" text={strings.library.groups[group].empty} />
  ) : (
    <Waiting error={error} onRetry={loadMore} />
  );

  return (
    <Column grow>
      <TopBar title={strings.library.title}>
        {inHeader && addButton(styles.headerAdd)}
        {onSettings && (
          <IconButton
            icon="settings"
            label={strings.library.sections.settings}
            onPress={onSettings}
          />
        )}
      </TopBar>
      <PickerButton
        icon="search"
        placeholder={strings.library.search}
        style={styles.search}
        onPress={onSearch}
      />
      <GroupTabs group={group} counts={counts} />
      <FlatList
        key={noForms || group}
        data={cards ?? []}
        extraData={paneFormId}
        contentContainerStyle={styles.cards}
        renderItem={({item}) => (
          <FormCard
            card={item}
            selected={split && item.id === paneFormId}
            onOpen={openForm}
          />
        )}
        ListEmptyComponent={
          noForms ? <FirstRun>{!inHeader && addButton()}</FirstRun> : emptyGroup
        }
        onEndReached={loadMore}
      />
      {!inHeader && counts && !noForms && addButton(styles.floatingAdd)}
    </Column>
  );
};

export default Library;
