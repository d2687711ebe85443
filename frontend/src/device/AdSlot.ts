import type { ComponentType } from 'react';

export interface AdSlot {
  /** Fills the banner's frame. It takes no props, so it learns nothing about the user. */
  Banner: ComponentType;
}
