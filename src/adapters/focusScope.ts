import type { ReactNode } from 'react';

/** Wraps a sheet's content. While active, it holds keyboard focus and reports the Escape key. */
export interface FocusScopeProps {
  isActive: boolean;
  onEscape: () => void;
  children: ReactNode;
}
