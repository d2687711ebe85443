import { storageKeysOf } from './storageKeys';

/** `?phone=2` is a second phone, with storage of its own. */
export const phoneNumber = String(Number(new URLSearchParams(location.search).get('phone')) || 1);

export const storageKeys = storageKeysOf(phoneNumber);
