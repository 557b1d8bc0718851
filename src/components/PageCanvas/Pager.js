import {useState} from 'react';
import IconButton from 'common/Button/IconButton';
import ChoiceSheet from 'common/Sheet/ChoiceSheet';
import Touch from 'common/Touch/Touch';
import {Label} from 'common/Typography/Typography';
import Floating from 'common/Zoomable/Floating';
import strings from 'localization';
import styles from './styles';

/** Goes from page to page, or straight to one. `at` counts from 0. */
const Pager = ({pages, at, onOpen}) => {
  const [choosing, setChoosing] = useState(false);
  const step = (icon, label, page) => (
    <IconButton
      icon={icon}
      size={20}
      label={label}
      disabled={!page}
      onPress={() => onOpen(page.id)}
    />
  );

  return (
    pages.length > 1 && (
      <Floating>
        {step('chevronLeft', strings.pages.previous, pages[at - 1])}
        <Touch
          aria-label={strings.editor.pageButton(at + 1)}
          style={styles.pageNumber}
          onPress={() => setChoosing(true)}>
          <Label maxFontSizeMultiplier={1.3}>{at + 1}</Label>
        </Touch>
        {step('chevronRight', strings.pages.next, pages[at + 1])}
        {choosing && (
          <ChoiceSheet
            title={strings.editor.goToPage}
            value={pages[at].id}
            choices={pages.map(({id}, index) => ({
              value: id,
              label: strings.pages.number(index + 1),
            }))}
            onChoose={onOpen}
            onClose={() => setChoosing(false)}
          />
        )}
      </Floating>
    )
  );
};

export default Pager;
