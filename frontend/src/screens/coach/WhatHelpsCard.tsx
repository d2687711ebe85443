// SEED
export function WhatHelpsCard(): null {
  return null;
}
