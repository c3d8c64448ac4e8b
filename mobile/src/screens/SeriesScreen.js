import { holderIdsOf, scheduledOccurrences } from '@shared-team-task/core';
import ClosedDaysNotice from '../components/ClosedDaysNotice';
import OutcomeStrip from '../components/OutcomeStrip';
import SeriesSummary from '../components/SeriesSummary';
import { useAccount } from '../hooks/useAccount';
import { useBoardWhileFocused, useIsOwner } from '../hooks/useTeam';
import { useTime } from '../hooks/useTime';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import { Icons } from '../ui/icons';
import ListRow from '../ui/ListRow';
import Page from '../ui/Page';
import { confirmDanger } from '../ui/questions';
import Section from '../ui/Section';
import { colors } from '../ui/theme';
import Words from '../ui/Words';
import { peopleWords } from '../utils/taskWords';
import { dateWords } from '../utils/timeWords';

function whoWords(task, nameOf) {
  if (!task) return 'Skipped';
  return task.status === 'done'
    ? `Done by ${nameOf(task.completedBy)}`
    : peopleWords(holderIdsOf(task), nameOf);
}

export default function SeriesScreen({ navigation, route }) {
  const account = useAccount();
  const { teamId, seriesById, taskById, roster } = useBoardWhileFocused();
  const isOwner = useIsOwner();
  const today = roster.facts.zone.dateAt(useTime().now);
  const series = seriesById.get(route.params.recurrenceId);
  if (!series) return <EmptyState icon={Icons.Trash} title="This repeating task was deleted." />;

  const { title } = series.template;
  const act = (type) => account.act(teamId, [{ type, recurrenceId: series.id }], { title });

  async function handleDelete() {
    const text = 'No more are created. Those that were due already stay.';
    if (!(await confirmDanger({ title: `Stop repeating “${title}”?`, text, yes: 'Delete series' })))
      return;
    act('recurrence.delete');
    navigation.goBack();
  }

  const buttons = (
    <ButtonRow>
      <Button label="Edit" onPress={() => navigation.navigate('TaskEditor', { series })} />
      <Button
        label={series.active ? 'Pause' : 'Resume'}
        kind="tinted"
        onPress={() => act(series.active ? 'recurrence.pause' : 'recurrence.resume')}
      />
      <Button label="Delete" kind="dangerLink" onPress={handleDelete} />
    </ButtonRow>
  );

  return (
    <Page footer={isOwner && buttons}>
      <Card>
        <SeriesSummary series={series} />
        {series.replaceUnfinished && (
          <Words kind="caption">An unfinished one counts as missed once the next is due.</Words>
        )}
      </Card>
      <ClosedDaysNotice />
      <Section title="Recently">
        <Card>
          <OutcomeStrip series={series} today={today} />
        </Card>
      </Section>
      {series.active && (
        <Section title="Next dates">
          <Card isList>
            {scheduledOccurrences(series, roster.facts).map(({ taskId, date }) => {
              const task = taskById(taskId);
              return (
                <ListRow
                  key={date}
                  title={dateWords(date, today)}
                  detail={whoWords(task, roster.nameOf)}
                  color={!task && colors.muted}
                  onPress={task && (() => navigation.navigate('TaskDetail', { taskId }))}
                />
              );
            })}
          </Card>
        </Section>
      )}
    </Page>
  );
}
