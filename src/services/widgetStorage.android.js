import { FenfallNative } from './nativeModule';

export const storeSnapshot = (json) => FenfallNative.storeSnapshot(json);
