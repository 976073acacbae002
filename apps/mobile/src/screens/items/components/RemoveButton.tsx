import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components';

interface RemoveButtonProps {
  name: string;
  onPress: () => void;
}

export function RemoveButton({name, onPress}: RemoveButtonProps): ReactElement {
  const {t} = useTranslation('items');
  return (
    <IconButton
      variant="plain"
      icon="close"
      color="secondaryText"
      label={t('remove', {name})}
      onPress={onPress}
    />
  );
}
