import { StyleSheet, TextInput } from 'react-native';
import Section from './Section';
import { colors, inputBox, space, typeScale } from './theme';

/** Autofill is off unless a field asks for it: iOS otherwise guesses, and overwrites what was typed. */
export default function TextField({ label, hidesLabel, error, multiline, style, ...inputProps }) {
  return (
    <Section title={hidesLabel ? undefined : label} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        textContentType="none"
        placeholderTextColor={colors.muted}
        multiline={multiline}
        style={[styles.input, multiline && styles.multiline, error && styles.invalid, style]}
        {...inputProps}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { ...inputBox, ...typeScale.body, color: colors.text },
  multiline: { minHeight: 100, paddingVertical: space.m, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
});
