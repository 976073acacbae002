import {SCAN_TONES} from '@counterfoil/client/features/scanner';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd} from 'react-icons/io5';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {Banner, Button} from '../../../ui';
import {SHORTCUTS} from '../shortcuts';
import type {ItemEntry} from './useItemEntry';

interface EntryFailureBannerProps {
  entry: ItemEntry;
  onCreateItem: () => void;
}

export function EntryFailureBanner({
  entry: {result, unknownCode},
  onCreateItem,
}: EntryFailureBannerProps): ReactElement | null {
  const {t} = useTranslation('scanner');
  const canCreateItem =
    useAppSelector(selectIsOwner) && unknownCode !== undefined;
  useShortcuts({
    [SHORTCUTS.createItem]: canCreateItem ? onCreateItem : undefined,
  });

  if (!result || result.status === 'accepted') {
    return null;
  }
  return (
    <Banner
      tone={result.status === 'unknown' ? 'danger' : SCAN_TONES[result.status]}
      action={
        canCreateItem && (
          <Button
            size="small"
            icon={IoAdd}
            shortcut={SHORTCUTS.createItem}
            onClick={onCreateItem}>
            {t('createItem')}
          </Button>
        )
      }>
      <p className="line-clamp-3">
        {result.status === 'unknown'
          ? t('notFound', {code: unknownCode})
          : result.message}
      </p>
    </Banner>
  );
}
