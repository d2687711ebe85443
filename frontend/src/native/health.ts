import { Platform } from 'react-native';
import type { HealthSource } from '../device/HealthSource';
import { healthConnect } from './healthConnect';
import { healthKit } from './healthKit';

export const health: HealthSource = Platform.OS === 'ios' ? healthKit : healthConnect;
