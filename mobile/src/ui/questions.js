import QuestionModal from './QuestionModal';
import { openSheet } from './sheets';

/** Resolves with the chosen answer's `value`, or undefined. */
export const ask = (question) => openSheet(QuestionModal, question);

export const confirmDanger = ({ title, text, yes, no = 'Cancel' }) =>
  ask({
    title,
    text,
    answers: [
      { label: yes, value: true, kind: 'danger' },
      { label: no, value: false },
    ],
  });
