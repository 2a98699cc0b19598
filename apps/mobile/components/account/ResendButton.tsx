import { useAction } from '../../hooks/useAction';
import { requestCode } from '../../stores/account/account';
import { showToast } from '../../stores/shell/feedback';
import { Button } from '../kit';
import type { StepProps } from './signInSteps';

export function ResendButton({ step, goTo, onSent }: StepProps<'code'> & { onSent: () => void }) {
  const { run, isBusy } = useAction();
  if (step.delivery === 'operator') return null;
  const resend = async () => {
    goTo({ ...step, ...(await requestCode(step.typed.email)) });
    onSent();
    showToast('A new code replaces the last one');
  };
  return <Button kind="link" label="Send a new code" busy={isBusy} onPress={() => run(resend)} />;
}
