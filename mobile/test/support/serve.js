// The stand-in with a small team, in a process of its own, since Jest cannot load the server's modules.
import { startStandIn } from '../../../server/src/stand-in.js';
import { createTeam } from '../../../server/test/support/api-client.js';

const server = await startStandIn({ now: '2027-01-04T06:00:00Z' });
const [mara] = await createTeam(server, ['Mara', 'Ana']);
const task = await mara.createTask({
  title: 'Clean grinder',
  assigneeIds: [mara.id],
  steps: ['Brush'],
});
process.on('disconnect', () => process.exit());
process.send({
  url: server.url,
  token: mara.token,
  user: { id: mara.id },
  teamId: mara.teamId,
  taskId: task.id,
});
