import {IoCreateOutline} from 'react-icons/io5';
import type {Column} from '../../ui';

/** A last column which shows that a click on the row opens its form. */
export function createEditColumn<Row>(label: string): Column<Row> {
  return {
    id: 'edit',
    header: <span className="sr-only">{label}</span>,
    width: 52,
    hideBelow: 'sm',
    renderCell: () => (
      <IoCreateOutline aria-hidden className="size-4.5 text-accent-text" />
    ),
  };
}
