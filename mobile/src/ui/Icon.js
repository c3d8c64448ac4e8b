import { View } from 'react-native';
import { colors } from './theme';

/** Decoration: the words beside an icon, or its button's label, say what it means. */
export default function Icon({ icon: Glyph, size = 20, color = colors.muted, ...glyphProps }) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} {...glyphProps} />
    </View>
  );
}
