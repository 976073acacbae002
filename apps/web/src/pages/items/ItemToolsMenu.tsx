import {useItemTools, type ItemTool} from '@counterfoil/client/features/items';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconType} from 'react-icons';
import {
  IoAppsOutline,
  IoHourglassOutline,
  IoPricetagsOutline,
  IoShieldCheckmarkOutline,
  IoSwapHorizontalOutline,
} from 'react-icons/io5';
import {useNavigate} from 'react-router';
import {Button, Menu} from '../../ui';

/** The other tools are in the sidebar. */
const MENU_TOOLS: {tool: ItemTool; path: string; icon: IconType}[] = [
  {tool: 'expiring', path: '/items/expiring', icon: IoHourglassOutline},
  {
    tool: 'serialNumbers',
    path: '/items/serial-numbers',
    icon: IoShieldCheckmarkOutline,
  },
  {tool: 'labels', path: '/items/labels', icon: IoPricetagsOutline},
  {
    tool: 'taxRateChange',
    path: '/items/tax-rate-change',
    icon: IoSwapHorizontalOutline,
  },
];

export function ItemToolsMenu(): ReactElement | null {
  const {t} = useTranslation('items');
  const navigate = useNavigate();
  const availableTools = useItemTools();
  const items = MENU_TOOLS.filter(({tool}) =>
    availableTools.includes(tool),
  ).map(({tool, path, icon}) => ({
    label: t(`tools.${tool}`),
    icon,
    onSelect: () => navigate(path),
  }));
  return items.length > 0 ? (
    <Menu
      trigger={<Button icon={IoAppsOutline}>{t('tools.title')}</Button>}
      items={items}
    />
  ) : null;
}
