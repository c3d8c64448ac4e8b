import { useNavigation } from '@react-navigation/native';
import { useBoardStore } from '../hooks/useTeam';
import IconButton from '../ui/IconButton';
import { Icons } from '../ui/icons';
import { ask } from '../ui/questions';

const WHICH_TASKS = {
  title: 'Edit a repeating task',
  answers: [
    { label: 'This task', value: 'task' },
    { label: 'This and future', value: 'future' },
  ],
};

export default function EditTaskButton({ task }) {
  const navigation = useNavigation();
  const board = useBoardStore();
  const seriesNow = () => board.getState().seriesById.get(task.recurrenceId);

  async function handleEdit() {
    const scope = seriesNow() ? await ask(WHICH_TASKS) : 'task';
    if (!scope) return;
    navigation.navigate('TaskEditor', {
      task: board.getState().taskById(task.id) ?? task,
      series: scope === 'future' ? seriesNow() : undefined,
    });
  }

  return <IconButton icon={Icons.Pencil} label="Edit" onPress={handleEdit} />;
}
