import { Stack } from 'expo-router';
import { useSessionStore, useShopsStore } from '@/account/account-store';
import { observeTouch } from '@/shop/user-activity';
import { Column, Row, ScreenBannerContext, useIsWide, useTheme } from '@/ui';
import { ShopProvider } from '../sync/ShopProvider';
import { SyncBanner } from '../sync/SyncBanner';
import { NavigationBar } from './NavigationBar';
import './preloaded-screens';

const BANNER = <SyncBanner />;

export function ShopLayout() {
  const userId = useSessionStore((state) => state.session?.userId);
  const shopId = useShopsStore((state) => state.currentShopId);
  const isWide = useIsWide();
  const { colors } = useTheme();
  if (!userId || !shopId) return null;
  return (
    <ShopProvider key={`${userId}/${shopId}`} userId={userId} shopId={shopId}>
      <ScreenBannerContext value={BANNER}>
        <Row gap="none" align="stretch" fill>
          {isWide && <NavigationBar isRail />}
          <Column role="main" fill onStartShouldSetResponderCapture={observeTouch}>
            <Stack
              screenOptions={{
                headerShown: false,
                contentStyle: { backgroundColor: colors.background },
              }}
            />
          </Column>
        </Row>
      </ScreenBannerContext>
    </ShopProvider>
  );
}
