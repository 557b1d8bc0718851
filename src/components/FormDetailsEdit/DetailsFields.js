import {useController} from 'react-hook-form';
import Chip from 'common/Chip/Chip';
import ChoiceField from 'common/Field/ChoiceField';
import DateField from 'common/Field/DateField';
import TextField from 'common/Field/TextField';
import Touch from 'common/Touch/Touch';
import useQuery from 'hooks/useQuery';
import strings from 'localization';
import {loadCategories} from 'store/actions';
import styles from './styles';

const DetailsFields = ({control, suggestedCategory, onTitleTyped}) => {
  const {value: categories = []} = useQuery(loadCategories);
  const {field: category} = useController({control, name: 'category'});
  const {field: dueDate} = useController({control, name: 'dueDate'});
  const words = strings.details;

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={words.titleField}
        onChange={onTitleTyped}
      />
      <TextField
        control={control}
        name="issuer"
        label={words.issuer}
        placeholder={words.issuerHint}
        autoCapitalize="words"
      />
      <ChoiceField
        icon="tag"
        label={words.category}
        choices={categories.map(({name}) => ({value: name, label: name}))}
        value={category.value}
        onChange={category.onChange}>
        {suggestedCategory && suggestedCategory !== category.value && (
          <Touch
            style={styles.suggestion}
            onPress={() => category.onChange(suggestedCategory)}>
            <Chip
              tone="accent"
              icon="plus"
              label={words.suggestion(suggestedCategory)}
              style={styles.suggestionChip}
            />
          </Touch>
        )}
      </ChoiceField>
      <DateField
        label={words.dueDate}
        value={dueDate.value}
        onChange={dueDate.onChange}
      />
      <TextField
        multiline
        // iOS leaves a field that scrolls by itself under the keyboard.
        scrollEnabled={false}
        control={control}
        name="notes"
        label={words.notes}
        placeholder={words.notesHint}
      />
    </>
  );
};

export default DetailsFields;
