import { Touchable } from './Touchable';

/** The control for one `option` (`{value, label, accessibilityLabel}`) of a tab list. */
export function Tab({ option, isSelected, onChange, ...props }) {
  return (
    <Touchable
      role="tab"
      aria-label={option.accessibilityLabel ?? option.label}
      aria-selected={isSelected}
      onPress={() => onChange(option.value)}
      {...props}
    />
  );
}
