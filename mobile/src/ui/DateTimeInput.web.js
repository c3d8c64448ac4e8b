import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { inputBox, inputText } from './theme';

export default function DateTimeInput({ mode, label, value, onChange }) {
  return createElement('input', {
    type: mode,
    'aria-label': label,
    value,
    max: mode === 'date' ? '2199-12-31' : undefined,
    onChange: (event) => onChange(event.target.value),
    style: styles.input,
  });
}

const styles = StyleSheet.create({
  input: {
    ...inputBox,
    ...inputText,
    flexGrow: 1,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    fontFamily: 'System',
  },
});
