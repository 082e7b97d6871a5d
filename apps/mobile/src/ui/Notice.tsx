import type { ReactNode } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS } from './tokens';
import type { Tone } from './tokens';

const ICONS = {
  accent: 'check-circle-outline',
  muted: 'information-outline',
  debt: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

/** An inline message, with optional actions below it. Renders nothing without a `message`. */
export function Notice({
  message,
  tone = 'danger',
  children,
}: {
  message: string | false | undefined;
  tone?: Tone;
  children?: ReactNode;
}) {
  if (!message) return null;
  return (
    <Card color={`${tone}Soft`} padding="md" gap="sm" style={{ borderRadius: RADIUS.md }}>
      <Row gap="sm" align="flex-start">
        <Icon name={ICONS[tone]} tone={tone} size={22} />
        <Text role={tone === 'danger' ? 'alert' : undefined} tone={tone} fill>
          {message}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
