import type { DocumentHeader } from '@books/ledger';
import { createStylesHook, Icon, Row, SPACE, Text, Touchable } from '@/ui';
import type { ColorName } from '@/ui';
import { VoidBadge } from './VoidBadge';

interface DocumentRowProps {
  document: Pick<DocumentHeader, 'status' | 'replacedBy'>;
  title: string;
  /** An amount or quantity, beside `title`. */
  figure: string | undefined;
  figureTone?: ColorName;
  detail: string;
  /** A balance or payment status, beside `detail`. A void document shows its badge instead. */
  outcome?: string;
  outcomeTone?: ColorName;
  /** Takes a line of its own. */
  description?: string;
  onPress: () => void;
}

/** A document in a list. Unlike in a ListRow, a long `outcome` takes no width from `title`. */
export function DocumentRow({
  document,
  title,
  figure,
  figureTone,
  detail,
  outcome,
  outcomeTone = 'muted',
  description,
  onPress,
}: DocumentRowProps) {
  const styles = useStyles();
  const isVoid = document.status === 'void';
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Row align="flex-start">
        <Text fill variant="strong" tone={isVoid ? 'muted' : 'text'}>
          {title}
        </Text>
        {figure === undefined ? (
          <Icon name="chevron-right" tone="outline" />
        ) : (
          <Text variant="strong" tone={isVoid ? 'muted' : figureTone} isStruckOut={isVoid}>
            {figure}
          </Text>
        )}
      </Row>
      <Row align="flex-start">
        <Text fill variant="detail" tone="muted">
          {detail}
        </Text>
        {isVoid && <VoidBadge document={document} />}
        {!isVoid && outcome !== undefined && (
          <Text variant="detail" tone={outcomeTone}>
            {outcome}
          </Text>
        )}
      </Row>
      {description ? (
        <Text variant="detail" tone="muted">
          {description}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    gap: 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    backgroundColor: colors.surface,
  },
}));
