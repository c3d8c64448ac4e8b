import { sql } from 'kysely';
import { authRoutes } from '../auth/routes.js';
import { authenticate } from '../auth/sessions.js';
import { feedRoutes } from '../feed/routes.js';
import { inboxRoutes } from '../inbox/routes.js';
import { teamCodeRoutes } from '../invites/code-routes.js';
import { emailInviteRoutes } from '../invites/email-routes.js';
import { joinRoutes } from '../invites/join-routes.js';
import { peopleRoutes } from '../people/routes.js';
import { recurrenceRoutes } from '../recurrence/routes.js';
import { taskRoutes } from '../tasks/routes.js';
import { labelRoutes } from '../teams/label-routes.js';
import { memberRoutes } from '../teams/member-routes.js';
import { teamRoutes } from '../teams/routes.js';
import { noSuchRoute } from './errors.js';
import { secureApiReply } from './security-headers.js';

const ROUTES = [
  authRoutes,
  peopleRoutes,
  inboxRoutes,
  teamRoutes,
  memberRoutes,
  labelRoutes,
  teamCodeRoutes,
  emailInviteRoutes,
  joinRoutes,
  feedRoutes,
  taskRoutes,
  recurrenceRoutes,
];

const ID = /^[\w-]+$/;

function refuseMalformedIds({ params }, _reply, done) {
  done(Object.values(params).every((id) => ID.test(id)) ? undefined : noSuchRoute());
}

/** Many clients label even an empty body as JSON. */
function acceptEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'ignore');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

export async function api(app, { services }) {
  acceptEmptyJson(app);
  app.decorateRequest('session', null);
  app.addHook('onRequest', secureApiReply);
  app.addHook('onRequest', authenticate(services));
  app.addHook('onRequest', refuseMalformedIds);

  app.get('/health', { config: { access: 'public' } }, async () => {
    await sql`select 1`.execute(services.database.kysely);
    return { ok: true };
  });
  for (const routes of ROUTES) routes(app, services);
}
