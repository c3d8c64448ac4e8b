import { StyleSheet } from 'react-native';
import { useAccount } from '../hooks/useAccount';
import { useRoster } from '../hooks/useTeam';
import Choices from '../ui/Choices';
import Disc from '../ui/Disc';
import Icon from '../ui/Icon';
import { Icons } from '../ui/icons';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Tappable from '../ui/Tappable';
import { colors, radius, size, space } from '../ui/theme';
import Words from '../ui/Words';
import { toggled } from '../utils/toggled';

const MODES = [
  { value: 'one', label: 'One person' },
  { value: 'several', label: 'Several' },
  { value: 'open', label: 'Open to claim' },
];
const MOST_PEOPLE = { open: 0, one: 1, several: Infinity };

export default function WhoInput({ form: { values, errors, change } }) {
  const { userId: myId } = useAccount();
  const { members } = useRoster();
  const { mode, assigneeIds } = values;
  const handleMode = (next) =>
    change({ mode: next, assigneeIds: assigneeIds.slice(0, MOST_PEOPLE[next]) });
  // Tapping a person on an open task assigns it to them, which saves a tap on the commonest path.
  const handlePerson = (userId) =>
    change(
      mode === 'several'
        ? { assigneeIds: toggled(assigneeIds, userId) }
        : { mode: 'one', assigneeIds: [userId] },
    );

  return (
    <Section title="Who" error={errors.assigneeIds}>
      <Choices label="Who" options={MODES} value={mode} onChange={handleMode} />
      <Row wraps role="group" aria-label="People">
        {members.map(({ userId, displayName }) => {
          const isChosen = assigneeIds.includes(userId);
          return (
            <Tappable
              key={userId}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() => handlePerson(userId)}
              style={[styles.chip, isChosen && styles.chosen]}
            >
              <Disc id={userId} name={displayName} />
              <Words numberOfLines={1}>{userId === myId ? 'You' : displayName}</Words>
              {isChosen && <Icon icon={Icons.Check} size={16} color={colors.accentStrong} />}
            </Tappable>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.s,
    paddingRight: space.m,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accentStrong, backgroundColor: colors.accentTint },
});
