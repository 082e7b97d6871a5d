import { useLingui } from '@lingui/react/macro';
import { SearchField } from '@/ui';
import { ScanButton } from '../scanner/ScanButton';

interface ProductSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Adds a button that scans a code with the camera. */
  onScan?: (code: string) => unknown;
}

export function ProductSearchField({ onScan, ...props }: ProductSearchFieldProps) {
  const { t } = useLingui();
  return (
    <SearchField
      {...props}
      label={t`Name, initials or barcode`}
      accessory={onScan && <ScanButton onScan={onScan} />}
    />
  );
}
