import { askToConfirm, attempt, showToast } from '../../stores/shell/feedback';
import { keepAsCopy } from '../../stores/season/lines';
import {
  bringSeasonBack,
  retryRefused,
  type RefusedWrite,
  type Remedy,
} from '../../stores/sync/refused';
import { Button } from '../kit';

interface ActionProps {
  label: string;
  /** The card's title, which tells its buttons from those of other cards. */
  title: string;
  kind?: 'secondary' | 'danger';
  run: () => unknown;
}

const Action = ({ label, title, kind, run }: ActionProps) => (
  <Button
    kind={kind}
    label={label}
    spokenLabel={`${label}: ${title}`}
    onPress={() => attempt(run)}
    className="grow"
  />
);

interface CardProps {
  entry: RefusedWrite;
  title: string;
}

/** The controls of a card that put its write right. */
export function RemedyControls({ entry, title, remedy }: CardProps & { remedy: Remedy }) {
  switch (remedy.type) {
    case 'retry':
      return <Action label="Try again" title={title} run={() => retryRefused(entry)} />;
    case 'bringSeasonBack': {
      const label = `Bring back ${remedy.lost.season.label}`;
      return <Action label={label} title={title} run={() => bringSeasonBack(remedy.lost)} />;
    }
    case 'addAsNew':
      return (
        <Action
          label="Add as new players"
          title={title}
          run={() => retryRefused(entry, remedy.fixed)}
        />
      );
    case 'keepAsCopy': {
      const keep = () => {
        keepAsCopy(entry, remedy.before);
        showToast('The copy is on the Lines tab');
      };
      return <Action label="Keep as a copy" title={title} run={keep} />;
    }
    case 'deleteAnyway': {
      const confirm = async () => {
        const isSure = await askToConfirm({
          title: `${title}?`,
          message: 'What your colleague added goes too, for all staff. This can’t be undone.',
          confirmLabel: 'Delete',
          destructive: true,
        });
        if (isSure) retryRefused(entry, remedy.fixed);
      };
      return <Action kind="danger" label="Delete anyway" title={title} run={confirm} />;
    }
    case 'restoreGame': {
      const restore = () => {
        retryRefused(entry, { type: 'createGame', body: remedy.game });
        showToast(`The ${remedy.game.opponent} game is back on the schedule`);
      };
      return <Action label="Restore game" title={title} run={restore} />;
    }
  }
}
