import type {
  AttentionAction,
  AttentionGroup,
  AttentionTopic,
} from '@counterfoil/client/features/attention';
import type {ReactElement} from 'react';
import type {IconType} from 'react-icons';
import {
  IoArrowUndoOutline,
  IoBarcodeOutline,
  IoCloudOfflineOutline,
  IoPeopleOutline,
  IoReceiptOutline,
  IoStorefrontOutline,
  IoTimeOutline,
} from 'react-icons/io5';
import {Badge, Button, Card, IconBox} from '../../ui';

const TOPIC_ICONS: Record<AttentionTopic, IconType> = {
  sync: IoCloudOfflineOutline,
  item: IoBarcodeOutline,
  customer: IoPeopleOutline,
  bill: IoReceiptOutline,
  return: IoArrowUndoOutline,
  clock: IoTimeOutline,
  counter: IoStorefrontOutline,
};

interface ActionButtonsProps {
  actions: AttentionAction[];
  /** The id of the text that tells these buttons from others with the same labels. */
  descriptionId: string;
}

function ActionButtons({
  actions,
  descriptionId,
}: ActionButtonsProps): ReactElement {
  return (
    <div className="flex flex-wrap gap-2">
      {actions.map(action => (
        <Button
          key={action.label}
          size="small"
          className="wrap-anywhere"
          aria-describedby={descriptionId}
          variant={action.variant}
          isLoading={action.isRunning}
          disabled={action.isDisabled}
          onClick={action.run}>
          {action.label}
        </Button>
      ))}
    </div>
  );
}

export function AttentionCard({group}: {group: AttentionGroup}): ReactElement {
  return (
    <Card isPadded={false}>
      <div className="flex items-start gap-3 p-4 sm:px-5">
        <IconBox icon={TOPIC_ICONS[group.topic]} tone={group.tone} />
        <div className="min-w-0 flex-1 wrap-anywhere">
          <h2 id={group.id} className="text-base font-extrabold">
            {group.title}
          </h2>
          <p className="text-secondary">{group.advice}</p>
        </div>
        {group.rowCount > 1 && (
          <Badge tone={group.tone}>{group.rowCount}</Badge>
        )}
      </div>
      <ul>
        {group.rows.map(({id, message, captions, actions}) => (
          <li
            key={id}
            className="flex flex-wrap items-center gap-x-4 gap-y-2 border-t px-4 py-3 sm:pr-5 sm:pl-18">
            <div className="min-w-0 grow basis-72 wrap-anywhere">
              <p id={id}>{message}</p>
              <p className="text-[0.8125rem] whitespace-pre-line text-secondary">
                {captions.join('\n')}
              </p>
            </div>
            <ActionButtons actions={actions} descriptionId={id} />
          </li>
        ))}
      </ul>
      {group.actions.length > 0 && (
        <div className="flex border-t px-4 py-2 sm:justify-end sm:px-5">
          <ActionButtons actions={group.actions} descriptionId={group.id} />
        </div>
      )}
    </Card>
  );
}
