import {colors} from 'theme';
import Icon from '../Icon/Icon';
import MenuSheet from './MenuSheet';

/** Each of `choices` is {value, label, badge}. */
const ChoiceSheet = ({choices, value: current, onChoose, ...props}) => (
  <MenuSheet
    {...props}
    role="radiogroup"
    items={choices.map(({value, label, badge}) => {
      const chosen = value === current;
      return {
        label,
        role: 'radio',
        'aria-checked': chosen,
        color: chosen ? 'accent' : 'ink',
        badge: chosen ? <Icon name="check" color={colors.accent} /> : badge,
        onPress: () => !chosen && onChoose(value),
      };
    })}
  />
);

export default ChoiceSheet;
