import { defineLocalValue } from '../../database/localValue';

export const awaitsFirstPull = defineLocalValue('awaitsFirstPull', false);
