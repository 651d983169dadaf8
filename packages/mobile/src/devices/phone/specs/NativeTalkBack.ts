// The codegen specification of the app's own Android module. Null on iOS.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isSpeaking(): Promise<boolean>;
}

export const NativeTalkBack = TurboModuleRegistry.get<Spec>('TalkBack');
