import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoChevronForward} from 'react-icons/io5';
import {ButtonLink, Card} from '../../ui';

interface DashboardCardProps {
  title: string;
  description?: string;
  /** The page that shows the card's subject in full. */
  detailPath: string;
  isPadded?: boolean;
  children: ReactNode;
}

export function DashboardCard({
  detailPath,
  ...cardProps
}: DashboardCardProps): ReactElement {
  const {t} = useTranslation('dashboard');
  const label = `${t('viewAll')}: ${cardProps.title}`;
  return (
    <Card
      {...cardProps}
      actions={
        <ButtonLink
          to={detailPath}
          variant="ghost"
          size="small"
          icon={IoChevronForward}
          aria-label={label}
          title={label}
          className="-my-1 -mr-2"
        />
      }
    />
  );
}
