import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const ACTIONS = [{ name: 'activate' }];

type SurfaceButtonProps = ViewProps & { label: string; onActivate: () => void };

/** A control drawn on a TouchSurface. Fingers work it through the surface, and a screen reader through `onActivate`. */
export function SurfaceButton({ label, onActivate, role = 'button', ...rest }: SurfaceButtonProps): ReactNode {
  return (
    <View
      {...rest}
      accessible
      role={role}
      aria-label={label}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onActivate}
    />
  );
}
