import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import type {Step} from '../../domain/orderSteps';

export type OnStep = (step: Step) => void;

/** Gives a step its haptic tap, or says why it was refused. */
export function useStepFeedback(apply: OnStep): OnStep {
  const {haptics} = useServices();
  const toast = useToast();
  return step => {
    try {
      apply(step);
      haptics.play('tap');
    } catch (error) {
      haptics.play('warning');
      toast.showError(error);
    }
  };
}
