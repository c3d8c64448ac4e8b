import { StyleSheet } from 'react-native';
import Button from './Button';
import ButtonRow from './ButtonRow';
import { space } from './theme';

/** A row of tinted buttons, one of them chosen; or several, if `value` is a list. */
export default function Choices({ label, options, value, onChange, isCompact }) {
  const isMany = Array.isArray(value);
  return (
    <ButtonRow
      role={isMany ? 'group' : 'radiogroup'}
      aria-label={label}
      style={isCompact && styles.compact}
    >
      {options.map((option) => {
        const isChosen = isMany ? value.includes(option.value) : value === option.value;
        return (
          <Button
            key={option.value}
            label={option.label}
            aria-label={option.spoken ?? option.label}
            role={isMany ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            kind={isChosen ? 'primary' : 'tinted'}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </ButtonRow>
  );
}

// Seven full targets fit a 390-point screen only with this gap.
const styles = StyleSheet.create({ compact: { gap: space.xs / 2 } });
