import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {joinDetails} from '@counterfoil/client/features/formatting';
import {
  selectCurrentCounter,
  selectRole,
} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Logo} from './Logo';

export function StoreHeader(): ReactElement {
  const {t} = useTranslation();
  const store = useCurrentStore();
  const role = useAppSelector(selectRole);
  const counter = useAppSelector(selectCurrentCounter);
  return (
    <div className="flex h-16 shrink-0 items-center gap-2.5 rounded-b-control bg-button px-3 text-button-text">
      <Logo className="size-9 rounded-control ring-2 ring-white/30" />
      <div className="min-w-0">
        <p title={store.name} className="truncate font-extrabold">
          {store.name}
        </p>
        <p className="truncate text-xs font-medium text-white/90">
          {joinDetails([role && t(`roles.${role}`), counter?.name])}
        </p>
      </div>
    </div>
  );
}
