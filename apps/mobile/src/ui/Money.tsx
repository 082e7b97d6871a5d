import { formatMoney } from '@books/ledger';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import type { TextProps } from './Text';

export interface MoneyProps extends Omit<TextProps, 'children'> {
  fen: number;
  /** Shows a plus sign on a positive amount. */
  isSigned?: boolean;
}

export function Money({ fen, isSigned, style, ...props }: MoneyProps) {
  return (
    <Text variant="strong" {...props} style={[styles.money, style]}>
      {`${isSigned && fen > 0 ? '+' : ''}${formatMoney(fen)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ money: { flexShrink: 0, maxWidth: '100%' } });
