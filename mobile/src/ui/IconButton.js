import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Tappable from './Tappable';
import { colors, size } from './theme';

export default function IconButton({
  icon,
  label,
  color = colors.accentStrong,
  iconSize = 22,
  style,
  ...tappableProps
}) {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...tappableProps}>
      <Icon icon={icon} color={color} size={iconSize} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
