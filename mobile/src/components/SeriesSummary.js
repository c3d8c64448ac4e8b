import { useRoster } from '../hooks/useTeam';
import { device } from '../services/device';
import { Icons } from '../ui/icons';
import { colors } from '../ui/theme';
import { seriesWords } from '../utils/taskWords';
import Fact from './Fact';
import SyncMark from './SyncMark';
import TaskHeading from './TaskHeading';

export default function SeriesSummary({ series }) {
  const { nameOf, team } = useRoster();
  const zone = team.timezone === device.timezone() ? '' : ` (${team.timezone} time)`;
  return (
    <>
      <TaskHeading task={series.template} />
      <Fact icon={Icons.Repeat} text={seriesWords(series, nameOf) + zone} />
      {!series.active && (
        <Fact icon={Icons.AlarmClock} text="Paused" color={colors.warmStrong} isStrong />
      )}
      <SyncMark id={series.id} />
    </>
  );
}
