import { requireNativeModule } from 'expo';

/** The local Expo module in modules/fenfall-native. Each platform has its own functions. */
export const FenfallNative = requireNativeModule('FenfallNative');
