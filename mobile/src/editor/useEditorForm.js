import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { offerAd } from '../ads/offerAd';
import { useAccount } from '../hooks/useAccount';
import { useForm } from '../hooks/useForm';
import { useBoardStore, useTeamId } from '../hooks/useTeam';
import { useUnloadWarning } from '../hooks/useUnloadWarning';
import { device } from '../services/device';
import { confirmDanger } from '../ui/questions';
import { showToast } from '../ui/toasts';
import { editorActions } from './editorActions';
import { faultsOf, initialValuesOf, valuesOfCopy, valuesOfDraft } from './formValues';

const DISCARD = { title: 'Discard your changes?', yes: 'Discard', no: 'Keep editing' };

/** What is edited is fixed when the editor opens: that is the state which the edit starts from. */
function startFrom({ draft, copyOf, preset, ...given }, board, now) {
  const task = draft ? draft.taskId && board.taskById(draft.taskId) : given.task;
  const series = draft ? board.seriesById.get(draft.seriesId) : given.series;
  const subject = {
    task,
    series,
    taskStamp: task && board.confirmedStamp(task.id),
    seriesStamp: series && board.confirmedStamp(series.id),
  };
  if (draft) return { subject, initialValues: valuesOfDraft(draft, subject) };
  const copied = copyOf && valuesOfCopy(copyOf, { now, memberIds: board.roster.facts.memberIds });
  return { subject, initialValues: copied || { ...initialValuesOf(subject), ...preset } };
}

export function useEditorForm(params) {
  const [navigation, account, teamId, board] = [
    useNavigation(),
    useAccount(),
    useTeamId(),
    useBoardStore(),
  ];
  const now = () => new Date(account.profile.now()).toISOString();
  const [{ subject, initialValues }] = useState(() => startFrom(params, board.getState(), now()));
  const isFinished = useRef(false);

  function leaveWithoutAsking(leave) {
    isFinished.current = true;
    leave();
  }

  const form = useForm({
    initialValues,
    validate: (values) => faultsOf(values, subject),
    submit(values) {
      if (isFinished.current) return;
      const context = { actorId: account.userId, now: now(), team: board.getState().roster.facts };
      const actions = editorActions(subject, values, { context, newId: device.randomId() });
      const draft = {
        values,
        initial: initialValuesOf(subject),
        taskId: subject.task?.id,
        seriesId: subject.series?.id,
      };
      account.act(teamId, actions, { title: values.title.trim(), draft });
      if (actions.some(({ type }) => type.endsWith('.create')))
        showToast(`Added: ${values.title.trim()}`);
      leaveWithoutAsking(navigation.goBack);
    },
  });

  const hasWork = form.dirty || Boolean(params.draft);
  useUnloadWarning(hasWork);
  usePreventRemove(true, async ({ data }) => {
    const wouldLoseWork = !isFinished.current && hasWork;
    if (wouldLoseWork && !(await confirmDanger(DISCARD))) return;
    navigation.dispatch(data.action);
    offerAd(account, teamId);
  });

  const change = (changes) => form.setValues((values) => ({ ...values, ...changes }));
  return { subject, form: { ...form, change }, leaveWithoutAsking };
}
