import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {createStore, useStore, type StoreApi} from 'zustand';
import {problemOf} from '../domain/errors';
import {describeError} from '../i18n/describeError';
import {useProvided} from './useProvided';

const UNDO_MS = 5_000;
const NOTICE_MS = {success: 2_500, warning: 5_000};

export interface Notice {
  message: string;
  kind: keyof typeof NOTICE_MS;
}

export interface UndoOffer {
  message: string;
  /** An amount to show large, after the message. */
  figure?: string;
  undo(): Promise<void>;
}

/** A notice has its own slot, so that it never takes Undo away. */
export interface ToastState {
  notice: Notice | null;
  offer: UndoOffer | null;
}

export interface Toast {
  state: StoreApi<ToastState>;
  show(message: string, kind?: Notice['kind']): void;
  showError(error: unknown): void;
  offerUndo(offer: UndoOffer): void;
  acceptUndo(): void;
  withdrawUndo(): void;
}

function createToast(
  describe: (error: unknown) => string,
  onFatal: (error: unknown) => void,
): Toast {
  const state = createStore<ToastState>(() => ({notice: null, offer: null}));
  // One action can warn and then succeed, as when an adjustment shrinks the cart. Both have to be read.
  let unseenWarning: Notice | null = null;

  function fill<Slot extends keyof ToastState>(
    slot: Slot,
    value: ToastState[Slot],
    milliseconds: number,
  ): void {
    state.setState({[slot]: value});
    setTimeout(() => {
      if (state.getState()[slot] === value) {
        state.setState({[slot]: null});
      }
    }, milliseconds);
  }

  const toast: Toast = {
    state,
    show(message, kind = 'success') {
      let notice: Notice = {message, kind};
      if (kind === 'warning') {
        unseenWarning = notice;
        setTimeout(() => (unseenWarning = null), 0);
      } else if (unseenWarning) {
        notice = {
          message: `${unseenWarning.message}\n${message}`,
          kind: 'warning',
        };
      }
      fill('notice', notice, NOTICE_MS[notice.kind]);
      AccessibilityInfo.announceForAccessibility(message);
    },
    showError(error) {
      if (problemOf(error)?.code === 'databaseDamaged') {
        onFatal(error);
      } else {
        toast.show(describe(error), 'warning');
      }
    },
    offerUndo(offer) {
      state.setState({notice: unseenWarning});
      fill('offer', offer, UNDO_MS);
      AccessibilityInfo.announceForAccessibility(
        `${offer.message} ${offer.figure ?? ''}`,
      );
    },
    acceptUndo() {
      const {offer} = state.getState();
      toast.withdrawUndo();
      offer?.undo().catch(toast.showError);
    },
    withdrawUndo: () => state.setState({offer: null}),
  };
  return toast;
}

const ToastContext = createContext<Toast | null>(null);

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const {i18n} = useTranslation();
  const {showBoundary} = useErrorBoundary();
  const [toast] = useState(() =>
    createToast(error => describeError(i18n.t, error), showBoundary),
  );
  return <ToastContext value={toast}>{children}</ToastContext>;
}

export function useToast(): Toast {
  return useProvided(ToastContext);
}

export function useToastState(): ToastState {
  return useStore(useToast().state);
}
