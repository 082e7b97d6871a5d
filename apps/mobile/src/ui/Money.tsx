import { formatMoney } from '@books/ledger';
import { Text } from './Text';
import type { TextProps } from './Text';

export interface MoneyProps extends Omit<TextProps, 'children'> {
  fen: number;
  /** Shows a plus sign on a positive amount. */
  isSigned?: boolean;
}

export function Money({ fen, isSigned, style, ...props }: MoneyProps) {
  return (
    <Text variant="strong" {...props} style={[{ flexShrink: 0, maxWidth: '100%' }, style]}>
      {`${isSigned && fen > 0 ? '+' : ''}${formatMoney(fen)}`}
    </Text>
  );
}
