import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Card } from './Card';
import { Text } from './Text';
import { SPACE } from './tokens';

const TOAST_DURATION_MS = 2500;

const useToastStore = create<{ toast?: { message: string } }>(() => ({}));

/** Briefly confirms a success. An error belongs in a Notice, which stays. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const { toast } = useToastStore();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: undefined }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.position, { top: top + SPACE.sm }]}>
      <Card color="text" padding="md">
        <Text tone="surface">{toast.message}</Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: SPACE.xl,
    right: SPACE.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
