import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import { colors, radius, space } from './theme';
import Words from './Words';

export default function EmptyState({ icon, title, text, children }) {
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <Icon icon={icon} size={32} color={colors.accentStrong} />
      </View>
      <Words kind="title" isCentered>
        {title}
      </Words>
      {text && (
        <Words color={colors.muted} isCentered>
          {text}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: space.s, padding: space.xl },
  disc: { padding: space.l, borderRadius: radius.round, backgroundColor: colors.accentTint },
});
