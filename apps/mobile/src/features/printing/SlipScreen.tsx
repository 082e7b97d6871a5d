import { useRef } from 'react';
import { Screen } from '@/ui';
import type { ScreenProps } from '@/ui';
import { SlipActions } from './SlipActions';
import type { SlipActionsProps } from './SlipActions';
import { SlipView } from './SlipView';
import type { SlipElement } from './SlipView';

type SlipScreenProps = Omit<SlipActionsProps, 'slipRef' | 'isPrimary'> &
  Pick<ScreenProps, 'toolbar' | 'children'>;

/** A screen for printing or sharing one slip. `children` are shown above the slip. */
export function SlipScreen({ slip, toolbar, children, ...actionProps }: SlipScreenProps) {
  const slipRef = useRef<SlipElement>(null);
  return (
    <Screen
      title={slip.title}
      toolbar={toolbar}
      footer={<SlipActions {...actionProps} isPrimary slip={slip} slipRef={slipRef} />}
    >
      {children}
      <SlipView ref={slipRef} slip={slip} />
    </Screen>
  );
}
