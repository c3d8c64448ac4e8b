import { openDatabase } from './db/database.js';
import { createHub } from './feed/hub.js';
import { createApp, registerRoutes } from './http/app.js';
import { createPushSender } from './push/sender.js';
import { teamAccess } from './teams/access.js';
import { createTransact } from './writes/transact.js';

/** Puts the server together and listens. `createSeams(log)` gives its `clock`, `mailer` and `pushChannel`. */
export async function startServer(settings, createSeams) {
  const database = await openDatabase(settings);
  const app = createApp(database, settings);
  const hub = createHub();
  const services = { database, hub, log: app.log, ...(await createSeams(app.log)) };
  services.pushSender = createPushSender(services);
  services.transact = createTransact(services);
  services.teams = teamAccess(services);
  services.publicUrl = () => settings.publicUrl ?? app.listeningOrigin;

  const routes = [];
  app.addHook('onRoute', ({ method, url, config }) =>
    routes.push({ method, url, access: config?.access }),
  );
  app.addHook('preClose', async () => hub.close());
  app.addHook('onClose', () => database.close());
  try {
    await registerRoutes(app, services, settings);
    await app.listen({ port: settings.port, host: settings.host });
  } catch (error) {
    await app.close();
    throw error;
  }
  database.listen({ onKeys: hub.wake, onGap: hub.wakeAll });

  async function close() {
    // A connection whose held request has just been answered would otherwise stay open, idle.
    const sweeper = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), 2000);
    await app.close();
    clearInterval(sweeper);
    clearTimeout(deadline);
  }

  return { url: app.listeningOrigin, routes, services, close };
}
