import type { ReactNode } from 'react';
import { Monogram } from './Badge';
import type { IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column align="center" padding="xl">
      <Monogram icon={icon} size={80} isRound />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}
