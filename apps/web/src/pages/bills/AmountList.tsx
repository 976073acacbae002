import type {ReactElement} from 'react';
import type {IconType} from 'react-icons';
import {Link} from 'react-router';
import {IconBox} from '../../ui';

interface AmountRow {
  id: string;
  title: string;
  subtitle?: string;
  value: string;
  icon?: IconType;
  path?: string;
}

export function AmountList({rows}: {rows: AmountRow[]}): ReactElement {
  return (
    <ul className="divide-y divide-secondary/15">
      {rows.map(({id, title, subtitle, value, icon, path}) => (
        <li
          key={id}
          className="flex items-center gap-3 py-3 first:pt-0 last:pb-0">
          {icon && <IconBox icon={icon} />}
          <div className="min-w-0 grow wrap-anywhere">
            <p className="font-semibold">
              {path ? (
                <Link to={path} className="text-accent-text hover:underline">
                  {title}
                </Link>
              ) : (
                title
              )}
            </p>
            {subtitle && <p className="text-xs text-secondary">{subtitle}</p>}
          </div>
          <p className="font-bold whitespace-nowrap tabular-nums">{value}</p>
        </li>
      ))}
    </ul>
  );
}
