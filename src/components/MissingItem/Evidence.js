import {useState} from 'react';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {Row} from 'common/Layout/Layout';
import Marked from 'common/Typography/Marked';
import {Body, Caption, Note} from 'common/Typography/Typography';
import strings from 'localization';
import {quotesOf} from './proofDisplay';
import styles from './styles';

const words = strings.proofs;
const QUOTES_AT_A_TIME = 12;

const Quote = ({quote, onShow}) => {
  const {sentence, start, end, source, page, pageId, boxes} = quote;
  return (
    <Card style={styles.quote}>
      <Body>
        “{sentence.slice(0, start)}
        <Marked>{sentence.slice(start, end)}</Marked>
        {sentence.slice(end)}”
      </Body>
      <Row spread wrap style={styles.origin}>
        <Caption>{words.sources[source] ?? strings.pages.number(page)}</Caption>
        {source === 'page' && (
          <Button
            kind="link"
            label={words.showOnPage}
            onPress={() => onShow(pageId, boxes)}
          />
        )}
      </Row>
    </Card>
  );
};

/** Every sentence that asks for an item, best first. */
const Evidence = ({form, prediction, onShow}) => {
  const [shown, setShown] = useState(QUOTES_AT_A_TIME);
  const quotes = quotesOf(prediction);
  const more = Math.min(quotes.length - shown, QUOTES_AT_A_TIME);

  return (
    <>
      <Note>
        {quotes.length ? words.whereAsked : words.byCategory(form.category)}
      </Note>
      {quotes.slice(0, shown).map((quote, at) => (
        <Quote key={at} quote={quote} onShow={onShow} />
      ))}
      {more > 0 && (
        <Button
          kind="link"
          label={words.showMore(more)}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  );
};

export default Evidence;
