import type { ReactNode } from 'react';
import { Column, Row, useIsWide } from '@/ui';

/** Puts `secondary` beside `children` on a wide screen, and below them on a phone. */
export function ReportColumns({
  secondary,
  children,
}: Record<'secondary' | 'children', ReactNode>) {
  if (!useIsWide()) {
    return (
      <>
        {children}
        {secondary}
      </>
    );
  }
  return (
    <Row gap="lg" align="flex-start">
      <Column fill>{children}</Column>
      <Column fill>{secondary}</Column>
    </Row>
  );
}
