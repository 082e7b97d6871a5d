import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Takes an equal share of its row. */
  fill?: boolean;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs" fill={fill}>
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      {children}
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

export function FieldMessage({ hint, error }: Pick<FieldProps, 'hint' | 'error'>) {
  return (
    <>
      {error ? (
        <Text role="alert" variant="detail" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </>
  );
}
