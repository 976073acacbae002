import type {ReactElement, ReactNode, SyntheticEvent} from 'react';

interface FormProps {
  id?: string;
  onSubmit: () => unknown;
  children: ReactNode;
}

/** A column of fields. The schema validates them, not the browser. */
export function Form({id, onSubmit, children}: FormProps): ReactElement {
  function submitForm(event: SyntheticEvent): void {
    event.preventDefault();
    // React bubbles events through portals, so a dialog's form would also submit the form behind it.
    event.stopPropagation();
    onSubmit();
  }

  return (
    <form
      id={id}
      noValidate
      onSubmit={submitForm}
      className="flex flex-col gap-4">
      {children}
    </form>
  );
}
