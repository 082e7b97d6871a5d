import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { usePreferences } from '@/preferences';
import {
  Badge,
  createStylesHook,
  ListRow,
  Monogram,
  RADIUS,
  RowCard,
  Sheet,
  SPACE,
  Text,
  TOUCH_SIZE,
  Touchable,
} from '@/ui';
import { isRollPaper } from './page';
import type { SlipPaper } from './slip';

const PAPERS: { paper: SlipPaper; name: string; description: MessageDescriptor }[] = [
  { paper: '58mm', name: '58 mm', description: msg`Narrow receipt roll` },
  { paper: '80mm', name: '80 mm', description: msg`Wide receipt roll` },
  { paper: 'A5', name: 'A5', description: msg`Half of an A4 sheet` },
];

/** A shop often prints receipts on a roll, and statements and IOUs on sheets. */
export type PaperPreference = 'receiptPaper' | 'statementPaper';

/** Shows the paper that the device prints on. Pressing it picks another. */
export function PaperButton({ preference }: { preference: PaperPreference }) {
  const { t } = useLingui();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedPaper = usePreferences((preferences) => preferences[preference]);

  function selectPaper(paper: SlipPaper): void {
    usePreferences.setState({ [preference]: paper });
    setIsOpen(false);
  }

  return (
    <>
      <Touchable style={styles.button} onPress={() => setIsOpen(true)}>
        <Text variant="detail" tone="muted">{t`Paper`}</Text>
        <Text variant="strong" tone="accent">
          {PAPERS.find(({ paper }) => paper === selectedPaper)?.name}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={t`Paper`} onClose={() => setIsOpen(false)}>
          <RowCard>
            {PAPERS.map(({ paper, name, description }) => (
              <ListRow
                key={paper}
                leading={
                  <Monogram icon={isRollPaper(paper) ? 'receipt-text-outline' : 'file-outline'} />
                }
                title={name}
                subtitle={t(description)}
                badges={
                  paper === selectedPaper && (
                    <Badge label={t({ message: 'In use', context: 'paper' })} />
                  )
                }
                onPress={() => selectPaper(paper)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
}));
