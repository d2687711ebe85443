import { install } from 'react-native-quick-crypto';

// Provides the global `crypto`, from which uuid takes its random bytes.
install();
