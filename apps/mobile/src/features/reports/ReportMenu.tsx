import type { DateRange } from '@books/ledger';
import { SALES_DIMENSIONS } from '@books/replica/queries/sales-groups';
import type { SalesDimension } from '@books/replica/queries/sales-groups';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop } from '@/shop';
import { Tile, TileGrid } from '@/ui';
import type { IconName } from '@/ui';
import { DIMENSION_LABELS } from './sales-text';

const DIMENSION_ICONS: Record<SalesDimension, IconName> = {
  product: 'sprout-outline',
  category: 'shape-outline',
  customer: 'account-multiple-outline',
  village: 'home-group',
};

/** Opens each report on `period`. */
export function ReportMenu({ period }: { period: DateRange }) {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  const openReport = (pathname: string) => router.push({ pathname, params: { ...period } });
  return (
    <TileGrid>
      {hasPermission('viewCost') && (
        <Tile
          icon="calculator-variant-outline"
          label={t`Net profit`}
          onPress={() => openReport('/reports/net-profit')}
        />
      )}
      <Tile
        icon="calendar-month-outline"
        label={t`By date`}
        onPress={() => openReport('/reports/sales')}
      />
      {SALES_DIMENSIONS.map((dimension) => (
        <Tile
          key={dimension}
          icon={DIMENSION_ICONS[dimension]}
          label={t(DIMENSION_LABELS[dimension])}
          onPress={() => openReport(`/reports/sales/${dimension}`)}
        />
      ))}
      <Tile
        icon="compare-horizontal"
        label={t`Year on year`}
        onPress={() => openReport('/reports/comparison')}
      />
      <Tile icon="warehouse" label={t`Stock flow`} onPress={() => openReport('/reports/stock')} />
      <Tile icon="cash-register" label={t`Cash flow`} onPress={() => openReport('/day-close')} />
    </TileGrid>
  );
}
