import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ClosedDaysNotice from '../components/ClosedDaysNotice';
import Fact from '../components/Fact';
import SeriesSummary from '../components/SeriesSummary';
import { useBoard, useRoster } from '../hooks/useTeam';
import { useTime } from '../hooks/useTime';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import { Icons } from '../ui/icons';
import Tappable from '../ui/Tappable';
import { space } from '../ui/theme';
import { peopleWords } from '../utils/taskWords';
import { momentWords } from '../utils/timeWords';

const byTimeOfDay = (one, other) =>
  other.active - one.active ||
  one.timeOfDay.localeCompare(other.timeOfDay) ||
  one.template.title.localeCompare(other.template.title);

const NOTHING = (
  <EmptyState
    icon={Icons.Repeat}
    title="Nothing repeats yet"
    text="An owner can choose Daily or Weekly in any task’s editor."
  />
);

export default function RepeatingScreen({ navigation }) {
  const allSeries = useBoard((board) => board.allSeries);
  const { nameOf } = useRoster();
  const { today } = useTime();
  const insets = useSafeAreaInsets();

  const renderSeries = ({ item: series }) => {
    const [next] = series.upcoming;
    return (
      <Tappable onPress={() => navigation.navigate('Series', { recurrenceId: series.id })}>
        <Card>
          <SeriesSummary series={series} />
          {next && (
            <Fact
              icon={Icons.Clock}
              text={`Next: ${momentWords(next.dueAt, today)} · ${peopleWords(next.assigneeIds, nameOf)}`}
            />
          )}
        </Card>
      </Tappable>
    );
  };

  return (
    <FlatList
      data={[...allSeries].sort(byTimeOfDay)}
      renderItem={renderSeries}
      ListHeaderComponent={<ClosedDaysNotice today={today} />}
      ListEmptyComponent={NOTHING}
      contentContainerStyle={[styles.content, { paddingBottom: space.l + insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.s },
});
