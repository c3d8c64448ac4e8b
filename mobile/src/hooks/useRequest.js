import { useState } from 'react';
import { confirmDanger } from '../ui/questions';
import { showErrorToast } from '../ui/toasts';

/** For a button that calls the server: `run(name, work)` sets `busy` to `name` meanwhile, and shows a failure. */
export function useRequest() {
  const [busy, setBusy] = useState(null);
  async function run(name, work) {
    setBusy(name);
    await work().catch(showErrorToast);
    setBusy(null);
  }
  async function runIfConfirmed(name, work, question) {
    if (await confirmDanger(question)) await run(name, work);
  }
  return { busy, run, runIfConfirmed };
}
