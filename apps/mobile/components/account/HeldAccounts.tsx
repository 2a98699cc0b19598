import { useAction } from '../../hooks/useAction';
import { askToConfirm, showToast } from '../../stores/shell/feedback';
import {
  forgetHeldAccount,
  useHeldAccounts,
  type HeldAccount,
} from '../../stores/account/heldAccounts';
import { Box, Button, Card, Row, SectionLabel } from '../kit';

const nameOf = ({ hint }: HeldAccount) => hint ?? 'an earlier account';

async function confirmForgetting(account: HeldAccount): Promise<void> {
  const question = {
    title: `Forget ${nameOf(account)}?`,
    message:
      'Its teams are removed from this device, and any changes and games that it hasn’t sent are lost. The account itself stays.',
    confirmLabel: 'Forget',
    destructive: true,
  };
  if (!(await askToConfirm(question))) return;
  await forgetHeldAccount(account.id);
  showToast('This device has forgotten the account');
}

/** Lets a device be cleared without the password of whoever used it. */
export function HeldAccounts() {
  const accounts = useHeldAccounts((state) => state.accounts);
  const { run } = useAction();
  if (accounts.length === 0) return null;
  return (
    <Box className="gap-2">
      <SectionLabel label="Kept on this device" />
      <Card>
        {accounts.map((account, index) => (
          <Row
            key={account.id}
            divided={index > 0}
            title={account.hint ?? 'An earlier account'}
            control={
              <Button
                kind="link"
                label="Forget"
                spokenLabel={`Forget ${nameOf(account)}`}
                onPress={() => run(() => confirmForgetting(account))}
              />
            }
          />
        ))}
      </Card>
    </Box>
  );
}
