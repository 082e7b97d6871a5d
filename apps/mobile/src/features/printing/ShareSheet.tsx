import { useLingui } from '@lingui/react/macro';
import { Button, Notice, Sheet } from '@/ui';
import type { IconName } from '@/ui';
import { useExport } from '../spreadsheets/use-export';

export interface ShareOption {
  icon: IconName;
  label: string;
  onShare: () => Promise<unknown>;
}

export function ShareSheet({ options, onClose }: { options: ShareOption[]; onClose: () => void }) {
  const { t } = useLingui();
  const { runExport, isBusy, error } = useExport();
  return (
    <Sheet title={t`Share`} onClose={onClose}>
      <Notice message={error} />
      {options.map(({ icon, label, onShare }) => (
        <Button
          key={label}
          variant="secondary"
          icon={icon}
          label={label}
          isDisabled={isBusy}
          // iOS presents its share dialog from this sheet, which must stay open until that closes.
          onPress={() => runExport(() => onShare().then(onClose))}
        />
      ))}
    </Sheet>
  );
}
