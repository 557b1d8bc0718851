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
        badge: !chosen && badge,
        endIcon: chosen && 'check',
        onPress: () => !chosen && onChoose(value),
      };
    })}
  />
);

export default ChoiceSheet;
