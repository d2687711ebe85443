import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  utcOffsetAt(instant: number): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PadoZone');
