import Button from './Button';
import ButtonRow from './ButtonRow';

/** A row of tinted buttons, one of them chosen. */
export default function Choices({ label, options, value, onChange }) {
  return (
    <ButtonRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Button
          key={option.value}
          label={option.label}
          role="radio"
          aria-checked={option.value === value}
          kind={option.value === value ? 'primary' : 'tinted'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ButtonRow>
  );
}
