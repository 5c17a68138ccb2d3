import { Touchable } from './Touchable';

/**
 * One tab for each of `options` (`{value, label, accessibilityLabel}`). `getTabProps(option,
 * isSelected)` returns its `style`, `children` and any other props.
 */
export function TabOptions({ options, value, onChange, getTabProps }) {
  return options.map((option) => (
    <Touchable
      key={option.value}
      role="tab"
      aria-label={option.accessibilityLabel ?? option.label}
      aria-selected={option.value === value}
      onPress={() => onChange(option.value)}
      {...getTabProps(option, option.value === value)}
    />
  ));
}
