import {useRef, useState} from 'react';
import {FlatList, Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import {Column, Row} from 'common/Layout/Layout';
import EmptyState from 'common/Message/EmptyState';
import Waiting from 'common/Message/Waiting';
import Screen from 'common/Screen/Screen';
import TopBar from 'common/Screen/TopBar';
import {Note} from 'common/Typography/Typography';
import useLayout from 'hooks/useLayout';
import useOpenForm from 'hooks/useOpenForm';
import useQuery from 'hooks/useQuery';
import strings from 'localization';
import {searchForms} from 'store/actions';
import {selectLibraryIsEmpty, selectPaneFormId} from 'store/selectors';
import Filters from './Filters';
import QueryField from './QueryField';
import ResultCard from './ResultCard';
import styles from './styles';

const AT_A_TIME = 20;
const NO_FILTERS = {category: null, issuer: null, status: null, range: null};

const NoResults = ({query}) =>
  useSelector(selectLibraryIsEmpty) ? (
    <EmptyState icon="search" text={strings.search.noForms} />
  ) : (
    <EmptyState
      icon="searchX"
      text={strings.search[query.trim() ? 'nothing' : 'nothingFiltered']}
    />
  );

export const SearchPane = ({onBack}) => {
  const [question, setQuestion] = useState({
    ...NO_FILTERS,
    query: '',
    limit: AT_A_TIME,
  });
  const {value, error, retry} = useQuery(searchForms, question, {live: true});
  const openForm = useOpenForm();
  const {split} = useLayout();
  const paneFormId = useSelector(selectPaneFormId);
  const list = useRef();
  const filtered = Object.keys(NO_FILTERS).some(name => question[name]);
  const count = value?.results.length;

  const ask = changes => {
    setQuestion(asked => ({...asked, ...changes, limit: AT_A_TIME}));
    list.current.scrollToOffset({offset: 0, animated: false});
  };
  const showMore = () =>
    value?.more &&
    count === question.limit &&
    setQuestion({...question, limit: count + AT_A_TIME});

  return (
    <Column grow>
      <TopBar title={strings.library.sections.search} onBack={onBack} />
      <QueryField value={question.query} onChange={query => ask({query})} />
      <FlatList
        ref={list}
        data={value?.results}
        extraData={paneFormId}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.results}
        ListHeaderComponent={
          <>
            <Filters chosen={question} onChange={ask} />
            <Row spread wrap style={styles.summary}>
              <Note aria-live="polite">
                {count > 0 && strings.search.found(count, value.more)}
              </Note>
              {filtered && (
                <Button
                  kind="link"
                  label={strings.search.clearFilters}
                  onPress={() => ask(NO_FILTERS)}
                />
              )}
            </Row>
          </>
        }
        renderItem={({item}) => (
          <ResultCard
            result={item}
            selected={split && item.id === paneFormId}
            showsDueDate={question.range?.date === 'due'}
            onOpen={openForm}
          />
        )}
        ListEmptyComponent={
          value ? (
            <NoResults query={question.query} />
          ) : (
            <Waiting error={error} onRetry={retry} />
          )
        }
        onEndReached={showMore}
      />
    </Column>
  );
};

const Search = ({navigation}) => (
  <Screen>
    <SearchPane onBack={navigation.goBack} />
  </Screen>
);

export default Search;
