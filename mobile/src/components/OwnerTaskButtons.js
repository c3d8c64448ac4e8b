import { useNavigation } from '@react-navigation/native';
import { useTaskActions } from '../hooks/useTaskActions';
import { useBoardStore } from '../hooks/useTeam';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import { ask } from '../ui/questions';

const WHICH_TASKS = {
  title: 'Edit a repeating task',
  answers: [
    { label: 'This task', value: 'task' },
    { label: 'This and future', value: 'future' },
  ],
};

export default function OwnerTaskButtons({ task, series }) {
  const navigation = useNavigation();
  const board = useBoardStore();
  const actions = useTaskActions();

  async function handleEdit() {
    const scope = series ? await ask(WHICH_TASKS) : 'task';
    if (!scope) return;
    const { seriesById, taskById } = board.getState();
    navigation.navigate('TaskEditor', {
      task: taskById(task.id) ?? task,
      series: scope === 'future' ? seriesById.get(series.id) : undefined,
    });
  }

  const handleDelete = async () => (await actions.remove(task)) && navigation.goBack();

  return (
    <ButtonRow>
      <Button label="Edit" kind="tinted" onPress={handleEdit} />
      <Button
        label="Duplicate"
        kind="tinted"
        onPress={() => navigation.navigate('TaskEditor', { copyOf: task })}
      />
      <Button
        label={task.recurrenceId && task.status === 'open' ? 'Skip this one' : 'Delete'}
        kind="dangerLink"
        onPress={handleDelete}
      />
    </ButtonRow>
  );
}
