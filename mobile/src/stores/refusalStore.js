import { pick } from '@shared-team-task/core';
import { createStore } from 'zustand/vanilla';
import { typedKeys } from '../utils/drafts.js';
import { subjectOf } from './queueStore.js';

const PREFIX = 'refused/';

/** The later draft, with what was typed only in the earlier one. */
function mergedDraft(earlier, later) {
  if (!earlier || !later) return earlier ?? later;
  const keys = typedKeys(earlier).filter((key) => !typedKeys(later).includes(key));
  return {
    ...later,
    initial: { ...later.initial, ...pick(earlier.initial, keys) },
    values: { ...later.values, ...pick(earlier.values, keys) },
  };
}

/** The actions that the server refused, one notice per task, kept until the person has seen it. */
export function createRefusalStore({ storage }) {
  const store = createStore(() => ({ notices: [] }));
  const without = (name) => store.getState().notices.filter((notice) => notice.name !== name);

  return Object.assign(store, {
    load: async () => store.setState({ notices: await storage.readAll(PREFIX) }),

    async add(entry, { code, message }) {
      const name = PREFIX + subjectOf(entry);
      const earlier = store.getState().notices.find((notice) => notice.name === name);
      // The first refusal is the cause of those that follow.
      const notice = {
        ...(earlier ?? {
          name,
          teamId: entry.teamId,
          title: entry.title,
          type: entry.action.type,
          code,
          message,
        }),
        draft: mergedDraft(earlier?.draft, entry.draft),
        reason: entry.action.reason ?? earlier?.reason,
      };
      store.setState({ notices: [...without(name), notice] });
      // On a full device the notice is still shown, for as long as the app is open.
      await storage.write([[name, notice]]).catch(() => {});
    },

    dismiss({ name }) {
      store.setState({ notices: without(name) });
      storage.remove([name]).catch(() => {});
    },
  });
}
