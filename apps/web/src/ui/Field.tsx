import clsx from 'clsx';
import {useId, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface ControlAttributes {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

export interface FieldLayoutProps {
  label: string;
  /** For a field in a table cell. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: ReactNode;
  /** Shown beside the control, such as a scan button. */
  accessory?: ReactNode;
  className?: string;
}

interface FieldProps extends FieldLayoutProps {
  errorMessage?: string | null;
  children: (attributes: ControlAttributes) => ReactNode;
}

/** Lays out a control with its label, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  accessory,
  errorMessage,
  className,
  children,
}: FieldProps): ReactElement {
  const {t} = useTranslation();
  const id = useId();
  const messageId = useId();
  const message = errorMessage || hint;
  return (
    <div className={clsx('relative min-w-0', className)}>
      <div
        className={
          isLabelHidden
            ? 'sr-only'
            : 'mb-1.5 flex items-baseline justify-between gap-2'
        }>
        <label htmlFor={id} className="caption text-accent-text">
          {label}
        </label>
        {isOptional && (
          <span className="text-xs text-secondary">{t('fields.optional')}</span>
        )}
      </div>
      <div className="flex gap-2 *:first:flex-1">
        {children({
          id,
          'aria-invalid': Boolean(errorMessage),
          'aria-describedby': message ? messageId : undefined,
        })}
        {accessory}
      </div>
      {message && (
        <p
          id={messageId}
          role={errorMessage ? 'alert' : undefined}
          className={clsx(
            'mt-1.5 text-xs whitespace-normal',
            errorMessage ? 'font-semibold text-danger' : 'text-secondary',
          )}>
          {message}
        </p>
      )}
    </div>
  );
}

/** Two columns of fields, or one on a narrow screen. Give a wide field `className="col-span-full"`. */
export function FieldGrid({children}: {children: ReactNode}): ReactElement {
  return <div className="grid gap-4 sm:grid-cols-2">{children}</div>;
}
