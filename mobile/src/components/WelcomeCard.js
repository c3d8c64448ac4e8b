import { StyleSheet, View } from 'react-native';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import { Icons } from '../ui/icons';
import Page from '../ui/Page';
import { colors, radius, space } from '../ui/theme';
import Words from '../ui/Words';

/** The centred card of the screens that lead into the app. */
export default function WelcomeCard({ title, text, children }) {
  return (
    <Page isCentered>
      <Card style={styles.card}>
        <View style={styles.logo}>
          <Icon icon={Icons.ListChecks} size={40} color={colors.onStrong} />
        </View>
        <View style={styles.heading}>
          <Words kind="headline" role="heading" isCentered>
            {title}
          </Words>
          <Words color={colors.muted} isCentered>
            {text}
          </Words>
        </View>
        {children}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.l, padding: space.xl, borderRadius: radius.panel },
  logo: {
    alignSelf: 'center',
    padding: space.l,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  heading: { gap: space.xs },
});
