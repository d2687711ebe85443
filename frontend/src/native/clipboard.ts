import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../device/Clipboard';

export const clipboard: Clipboard = { copy: (text) => SystemClipboard.setString(text) };
