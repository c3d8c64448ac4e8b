import { StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import Icon from './Icon';
import { Icons } from './icons';
import Section from './Section';
import { colors, inputBox, inputText, radius } from './theme';

const NONE = { id: 'none', name: 'None' };
const renderChevron = () => <Icon icon={Icons.ChevronDown} />;

/** Picks one of `options` ({ id, name }), or none, which is null. */
export default function SelectInput({ label, options, value, onChange }) {
  const chosen = options.find((option) => option.id === value) ?? NONE;
  return (
    <Section title={label}>
      <Dropdown
        accessibilityLabel={`${label}: ${chosen.name}`}
        data={[NONE, ...options]}
        labelField="name"
        valueField="id"
        value={chosen.id}
        onChange={({ id }) => onChange(id === NONE.id ? null : id)}
        renderRightIcon={renderChevron}
        activeColor={colors.accentTint}
        autoScroll={false}
        style={styles.box}
        containerStyle={styles.menu}
        selectedTextStyle={styles.text}
        itemTextStyle={styles.text}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  box: inputBox,
  menu: { borderRadius: radius.input, overflow: 'hidden' },
  text: inputText,
});
