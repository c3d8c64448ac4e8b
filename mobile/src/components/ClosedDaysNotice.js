import { useRoster } from '../hooks/useTeam';
import { Icons } from '../ui/icons';
import Notice from '../ui/Notice';
import { dateWords } from '../utils/timeWords';

export default function ClosedDaysNotice({ today }) {
  const { closedFrom, closedUntil } = useRoster().team;
  if (!closedFrom || closedUntil < today) return null;
  const days =
    closedFrom === closedUntil
      ? `on ${dateWords(closedFrom)}`
      : `from ${dateWords(closedFrom)} to ${dateWords(closedUntil)}`;
  return <Notice icon={Icons.Calendar} text={`Closed ${days}: nothing repeats then.`} />;
}
