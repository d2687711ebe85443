import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setHidden(hidden: boolean): void;
}

// Codegen leaves a module named `...Android` out of the iOS build, where this is null.
export default TurboModuleRegistry.get<Spec>('PadoRecentsAndroid');
