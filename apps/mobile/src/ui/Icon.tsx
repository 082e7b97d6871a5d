import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

export type IconName = MaterialDesignIconsIconName;

export const Icon = memo(function Icon({
  name,
  tone = 'text',
  size = 24,
}: {
  name: IconName;
  tone?: ColorName;
  size?: number;
}) {
  // The size is fixed so that the layout does not shift when the icon font has loaded.
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useTheme().colors[tone]}
      style={{ width: size, height: size }}
    />
  );
});
