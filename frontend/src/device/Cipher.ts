export type { Cipher } from '@pado/core/sync/cipher';
