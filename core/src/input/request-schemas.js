// The body of each request that is not an action. The app's forms check with the same schemas.
import { DUE_SOON_MINUTES, LIMITS, PRIORITIES } from '../limits.js';
import { cleanInviteCode, cleanSignInCode, cleanText } from './text.js';
import {
  choice,
  day,
  email,
  flag,
  list,
  matching,
  needed,
  record,
  reference,
  text,
  timeOfDay,
  uuid,
} from './values.js';

const body = (shape) => needed(record('The request', shape));

const address = needed(email('The email address'));
const displayName = text('Your name', { max: LIMITS.displayNameLength });
const teamName = text('The team name', { max: LIMITS.teamNameLength });

// Only the shape: whether such a zone exists is for the server to say.
const timezone = matching(
  'The time zone',
  /^[A-Za-z][\w+/-]{0,63}$/,
  'The time zone must be a name such as Europe/Berlin.',
  cleanText,
);
const signInCode = needed(
  matching('The code', /^\d{6}$/, 'The code has 6 digits.', cleanSignInCode),
);
const inviteCode = needed(
  matching(
    'The code',
    new RegExp(`^[A-Z0-9]{${LIMITS.inviteCodeLength}}$`),
    `An invite code has ${LIMITS.inviteCodeLength} letters and digits.`,
    cleanInviteCode,
  ),
);

export const requestSchemas = {
  email: body({ email: address }),
  signIn: body({ email: address, code: signInCode, timezone }),
  addEmail: body({ email: address, code: signInCode }),
  profile: body({
    displayName,
    lastTeamId: reference('lastTeamId').nullable(),
    digestOn: flag('digestOn'),
    digestTime: timeOfDay('The digest time'),
    dueSoonMinutes: choice('The reminder lead', DUE_SOON_MINUTES),
    timezone,
  }),
  pushToken: body({
    token: needed(text('The push token', { max: 512 })),
    platform: needed(choice('The platform', ['ios', 'android'])),
  }),
  deleteAccount: body({
    confirm: needed(matching('The confirmation', /^DELETE$/, 'Type DELETE to confirm.', cleanText)),
  }),
  markRead: body({ ids: list('ids', reference('An event'), 500) }),
  newTeam: body({ name: needed(teamName), timezone: needed(timezone) }),
  teamChanges: body({
    name: teamName,
    timezone,
    closedFrom: day('The first closed day').nullable(),
    closedUntil: day('The last closed day').nullable(),
  }),
  view: body({
    tab: text('tab', { max: 20 }).nullable(),
    assigneeFilter: reference('assigneeFilter').nullable(),
    priorityFilter: choice('priorityFilter', PRIORITIES).nullable(),
    showDone: flag('showDone'),
  }),
  role: body({ role: needed(choice('The role', ['owner', 'member'])) }),
  label: body({ name: needed(text('The name', { max: LIMITS.labelLength })) }),
  // Each entry may be a pasted list: splitEmails takes it apart, and inviteAddresses checks the result.
  emailInvites: body({
    emails: needed(list('Addresses', text('An address', { min: 0, max: 6000 }), 200)),
  }),
  joinPreview: body({ code: inviteCode }),
  join: body({ code: inviteCode, requestId: needed(uuid('requestId')), displayName, timezone }),
};
