// Writes fixtures/database-<format>.sqlite, which every later release must open. Run it once for each
// new migration, and never replace the file of a format that has been released.
import { join } from 'node:path';
import { backUp } from '../server/src/backup/back-up.js';
import { formatOf } from '../server/src/db/migrate.js';
import { startStandIn } from '../server/src/stand-in.js';
import { furnishedCafe } from '../server/test/support/every-route.js';
import { MONDAY_6AM } from '../server/test/support/stand-ins.js';
import { newSqliteStorage } from '../server/test/support/storage.js';
import { ROOT } from './checkout.js';

const { settings } = await newSqliteStorage();
const server = await startStandIn({ ...settings, now: MONDAY_6AM });
try {
  const { owner, member, colleague, task, series } = await furnishedCafe(server);
  await colleague.put('/me/push-token', { token: 'bens-phone', platform: 'android' });
  await colleague.act('step.set', { taskId: task.id, stepId: 'brush', done: true });
  const { id: taskId } = await owner.createTask({ title: 'Order crème fraîche' });
  await member.act('task.done', { taskId });
  await owner.act('task.delete', { taskId: series.upcoming[1].taskId });
  server.clock.set('2027-01-04T08:01:00Z');
  await server.runJobs();

  const format = await formatOf(server.services.database.kysely);
  console.log(await backUp(settings, join(ROOT, 'fixtures', `database-${format}.sqlite`)));
} finally {
  await server.close();
}
