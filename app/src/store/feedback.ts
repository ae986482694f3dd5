import { create } from 'zustand';
import { describeFailure } from '../i18n/describeFailure';
import { announce } from '../services/screenReader';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface SnackAction {
  label: string;
  onPress: () => void;
}

interface Feedback {
  question: (Question & { answer: (agreed: boolean) => void }) | null;
  snack: { id: number; message: string; action?: SnackAction } | null;
}

export const useFeedback = create<Feedback>(() => ({ question: null, snack: null }));

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      useFeedback.setState({ question: null });
      resolve(agreed);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

let snackCount = 0;

export function notify(message: string, action?: SnackAction): void {
  announce(message);
  useFeedback.setState({ snack: { id: ++snackCount, message, action } });
}

/** For a failed write that has no form to show it. */
export const notifyFailure = (error: unknown): void => notify(describeFailure(error));

export const dismissSnack = (): void => useFeedback.setState({ snack: null });
