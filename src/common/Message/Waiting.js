import {ActivityIndicator} from 'react-native';
import strings from 'localization';
import {describeError} from 'localization/formats';
import {colors} from 'theme';
import Button from '../Button/Button';
import EmptyState from './EmptyState';

/** Stands in for content that is still loading, or that failed with `error`. */
const Waiting = ({error, onRetry}) =>
  error ? (
    <EmptyState
      icon="info"
      tone="attention"
      title={strings.general.trouble}
      text={describeError(error)}>
      {onRetry && (
        <Button label={strings.general.tryAgain} onPress={() => onRetry()} />
      )}
    </EmptyState>
  ) : (
    <EmptyState>
      <ActivityIndicator
        color={colors.accent}
        aria-label={strings.general.loading}
      />
    </EmptyState>
  );

export default Waiting;
