import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoClose} from 'react-icons/io5';
import {IconButton} from '../../ui';

interface RemoveButtonProps {
  name: string;
  onClick: () => void;
}

export function RemoveButton({name, onClick}: RemoveButtonProps): ReactElement {
  const {t} = useTranslation('items');
  return (
    <IconButton
      size="small"
      icon={IoClose}
      label={t('remove', {name})}
      onClick={onClick}
    />
  );
}
