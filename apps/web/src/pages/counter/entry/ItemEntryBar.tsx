import {useState, type ReactElement, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCameraOutline} from 'react-icons/io5';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {CameraScannerDialog} from '../../../scanner';
import {Banner, Button, createLazyComponent} from '../../../ui';
import {AmountDue} from '../checkout/AmountDue';
import {SHORTCUTS} from '../shortcuts';
import {EntryFailureBanner} from './EntryFailureBanner';
import {ItemSearch} from './ItemSearch';
import type {ItemEntry} from './useItemEntry';

const ItemFormDialog = createLazyComponent(
  async () => (await import('../../items/ItemFormDialog')).ItemFormDialog,
);

interface ItemEntryBarProps {
  entry: ItemEntry;
  searchRef: RefObject<HTMLInputElement | null>;
}

export function ItemEntryBar({
  entry,
  searchRef,
}: ItemEntryBarProps): ReactElement {
  const {t} = useTranslation(['counter', 'common']);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeCamera = (): void => setIsCameraOpen(false);
  const acceptedMessage =
    entry.result?.status === 'accepted' && entry.result.message;

  function openCamera(): void {
    entry.clearResult();
    setIsCameraOpen(true);
  }
  useShortcuts({[SHORTCUTS.camera]: openCamera});

  const failureBanner = (
    <EntryFailureBanner
      entry={entry}
      onCreateItem={() => {
        closeCamera();
        entry.startItemCreation();
      }}
    />
  );

  return (
    <>
      <div className="relative flex gap-2">
        <ItemSearch
          searchRef={searchRef}
          onSelect={entry.addItem}
          onSubmitQuery={entry.submitQuery}
        />
        <Button
          icon={IoCameraOutline}
          shortcut={SHORTCUTS.camera}
          onClick={openCamera}>
          <span className="max-sm:sr-only">{t('camera')}</span>
        </Button>
        <p role="status" className="sr-only">
          {acceptedMessage}
        </p>
      </div>
      {isCameraOpen ? (
        <CameraScannerDialog onScan={entry.addCode} onClose={closeCamera}>
          {acceptedMessage && <Banner tone="success">{acceptedMessage}</Banner>}
          {failureBanner}
          <div className="flex items-center justify-between gap-4">
            <AmountDue />
            <Button variant="primary" size="large" onClick={closeCamera}>
              {t('common:actions.done')}
            </Button>
          </div>
        </CameraScannerDialog>
      ) : (
        failureBanner
      )}
      {entry.isCreatingItem && (
        <ItemFormDialog
          {...entry.newItemFields}
          onSaved={entry.finishItemCreation}
          onClose={() => entry.finishItemCreation()}
        />
      )}
    </>
  );
}
