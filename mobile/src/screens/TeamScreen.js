import EmailInvitesCard from '../components/EmailInvitesCard';
import MembersCard from '../components/MembersCard';
import TeamCodeCard from '../components/TeamCodeCard';
import { useRoster } from '../hooks/useTeam';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Page from '../ui/Page';
import Section from '../ui/Section';
import { counted } from '../utils/taskWords';

const listed = (labels) =>
  (labels.length > 4
    ? counted(labels.length, 'name')
    : labels.map(({ name }) => name).join(', ')) || 'None yet';

export default function TeamScreen({ navigation }) {
  const { members, categories, locations } = useRoster();
  return (
    <Page>
      <Section title="Team code">
        <TeamCodeCard />
      </Section>
      <Card isList>
        <ListRow
          title="Categories"
          detail={listed(categories)}
          onPress={() => navigation.navigate('Labels', { kind: 'categories' })}
        />
        <ListRow
          title="Locations"
          detail={listed(locations)}
          onPress={() => navigation.navigate('Labels', { kind: 'locations' })}
        />
        <ListRow
          title="Team settings"
          detail="Closed days, name and time zone"
          onPress={() => navigation.navigate('TeamSettings')}
        />
      </Card>
      <Section title={`Members (${members.length})`}>
        <MembersCard />
      </Section>
      <Section title="Invite by email">
        <EmailInvitesCard />
      </Section>
    </Page>
  );
}
