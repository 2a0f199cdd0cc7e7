import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {createStore, type StoreApi} from 'zustand';
import type {IconName} from '../types/icons';
import {useProvided} from './useProvided';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
}

export interface Question<Value extends string> {
  title: string;
  message?: string;
  choices: readonly Choice<Value>[];
  /** Lists even a single choice, which would otherwise be a confirmation. */
  menu?: boolean;
  cancelLabel?: string;
}

export interface Confirmation extends Omit<Question<string>, 'choices'> {
  confirmLabel: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question<string> {
  answer(value: string | null): void;
}

export interface Dialogs {
  state: StoreApi<{question: OpenQuestion | null}>;
  /** A menu, or a question with several answers. Null if dismissed. */
  choose<Value extends string>(
    question: Question<Value>,
  ): Promise<Value | null>;
  confirm(confirmation: Confirmation): Promise<boolean>;
}

function createDialogs(): Dialogs {
  const state: Dialogs['state'] = createStore<{question: OpenQuestion | null}>(
    () => ({question: null}),
  );
  const choose: Dialogs['choose'] = question =>
    new Promise(resolve => {
      state.getState().question?.answer(null);
      const answer = (value: string | null): void => {
        state.setState({question: null});
        resolve(
          question.choices.find(choice => choice.value === value)?.value ??
            null,
        );
      };
      state.setState({question: {...question, answer}});
    });
  return {
    state,
    choose,
    confirm: async ({confirmLabel: label, destructive, ...question}) =>
      (await choose({
        ...question,
        choices: [{value: 'yes', label, destructive}],
      })) === 'yes',
  };
}

const DialogContext = createContext<Dialogs | null>(null);

export function DialogProvider({children}: PropsWithChildren): ReactElement {
  const [dialogs] = useState(createDialogs);
  return <DialogContext value={dialogs}>{children}</DialogContext>;
}

export function useDialogs(): Dialogs {
  return useProvided(DialogContext);
}
