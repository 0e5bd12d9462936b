import { createStore } from '@/store/create-store';

export interface SystemPrompt {
  title: string;
  message: string;
  buttons: { label: string; press(): void }[];
}

/** The dialogs that the phone's system would show over the app, first in front. */
export const systemPrompts = createStore<{ waiting: SystemPrompt[] }>({ waiting: [] });

/** Resolves with the answer that the pressed button's label stands for. */
export function prompt<Answer>(
  title: string,
  message: string,
  answers: Record<string, Answer>,
): Promise<Answer> {
  return new Promise((resolve) => {
    const buttons = Object.entries(answers).map(([label, answer]) => ({
      label,
      press: () => {
        systemPrompts.update({ waiting: systemPrompts.get().waiting.slice(1) });
        resolve(answer);
      },
    }));
    systemPrompts.update({
      waiting: [...systemPrompts.get().waiting, { title, message, buttons }],
    });
  });
}

/** What the app notices when the user comes back from another app. */
export function returnToApp(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}
