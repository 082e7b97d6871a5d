import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { findKey } from 'es-toolkit';
import { router, usePathname } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStylesHook, Icon, RADIUS, SPACE, Text, Touchable } from '@/ui';

const TABS = [
  { segment: '', label: msg`Home`, icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  { segment: 'products', label: msg`Products`, icon: 'sprout-outline', selectedIcon: 'sprout' },
  {
    segment: 'customers',
    label: msg`Customers`,
    icon: 'account-multiple-outline',
    selectedIcon: 'account-multiple',
  },
  {
    segment: 'sales',
    label: msg({ message: 'Sales', context: 'tab' }),
    icon: 'receipt-text-outline',
    selectedIcon: 'receipt-text',
  },
  { segment: 'more', label: msg`More`, icon: 'view-grid-outline', selectedIcon: 'view-grid' },
] as const;

/** The first path segments of each tab's screens. Every other screen is reached from More. */
const SEGMENTS_BY_TAB: Record<string, string[]> = {
  '': [''],
  products: ['products', 'transfers'],
  customers: [
    'customers',
    'repayments',
    'customer-adjustments',
    'customer-merges',

    'statements',
    'ious',
  ],
  sales: ['sales', 'sale-returns', 'receipts'],
};

function useCurrentTab(): string {
  const [, segment = ''] = usePathname().split('/');
  return findKey(SEGMENTS_BY_TAB, (segments) => segments.includes(segment)) ?? 'more';
}

function openTab(segment: string): void {
  if (router.canDismiss()) router.dismissTo(`/${segment}`);
  else router.navigate(`/${segment}`);
}

/** The bottom tab bar, or the side rail of a wide screen. */
export function NavigationBar({ isRail }: { isRail?: boolean }) {
  const styles = useStyles();
  const currentTab = useCurrentTab();
  return (
    <SafeAreaView
      role="tablist"
      edges={isRail ? ['top', 'left'] : ['bottom']}
      style={isRail ? styles.rail : styles.bar}
    >
      {TABS.map((tab) => (
        <NavigationTab
          key={tab.segment}
          tab={tab}
          isSelected={tab.segment === currentTab}
          isRail={isRail}
        />
      ))}
    </SafeAreaView>
  );
}

interface NavigationTabProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  isRail?: boolean;
}

/** Memoized, because the bar renders on every navigation. */
const NavigationTab = memo(function NavigationTab({
  tab: { segment, label, icon, selectedIcon },
  isSelected,
  isRail,
}: NavigationTabProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => openTab(segment)}
      style={[styles.tab, !isRail && styles.barTab]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={isSelected ? selectedIcon : icon} tone={tone} size={26} />
      </View>
      <Text variant="tag" tone={tone} style={styles.label}>
        {t(label)}
      </Text>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  rail: { minWidth: 104, gap: SPACE.md, paddingTop: SPACE.lg, backgroundColor: colors.surface },
  tab: { minHeight: 64, alignItems: 'center', justifyContent: 'center' },
  barTab: { flexGrow: 1 },
  pill: { paddingHorizontal: 14, paddingVertical: 2, borderRadius: RADIUS.full },
  selectedPill: { backgroundColor: colors.accentSoft },
  // Five labels share 360 px, so they do not grow with large type.
  label: { fontSize: 14 },
}));
