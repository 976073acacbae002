import {usePrintSettings} from '@counterfoil/client/features/delivery';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoChevronDown,
  IoPrintOutline,
  IoRadioButtonOff,
  IoRadioButtonOn,
} from 'react-icons/io5';
import type {PaperName} from '../../printing';
import {Button, IconButton, Menu} from '../../ui';
import {usePaperOptions} from './PrintSettings';

interface PrintButtonProps {
  shortcut?: string;
  onPrint: (paper?: PaperName) => void;
}

/** Its menu prints on another paper, which then becomes this browser's default. */
export function PrintButton({
  shortcut,
  onPrint,
}: PrintButtonProps): ReactElement {
  const {t} = useTranslation(['delivery', 'common']);
  const [{browserPaper}, changeSettings] = usePrintSettings();
  const items = usePaperOptions().map(({value, label}) => ({
    label,
    icon: value === browserPaper ? IoRadioButtonOn : IoRadioButtonOff,
    onSelect(): void {
      changeSettings({browserPaper: value});
      onPrint(value);
    },
  }));
  return (
    <div className="flex">
      <Button
        icon={IoPrintOutline}
        shortcut={shortcut}
        className="grow rounded-r-none"
        onClick={() => onPrint()}>
        {t('common:actions.print')}
      </Button>
      <Menu
        items={items}
        trigger={
          <IconButton
            icon={IoChevronDown}
            label={t('printer.paper')}
            variant="secondary"
            className="h-auto rounded-l-none border-l-0"
          />
        }
      />
    </div>
  );
}
