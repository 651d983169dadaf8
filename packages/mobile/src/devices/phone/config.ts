// Reads the settings that react-native-config compiled into the app.
import Config from 'react-native-config';
import { parsePhoneConfig, type PhoneConfig } from '../../config/phoneConfig';

export function readPhoneConfig(): PhoneConfig {
  return parsePhoneConfig(Config, { isRelease: !__DEV__ });
}
