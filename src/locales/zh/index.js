export * from './common';
export * from './home';
export * from './outside';
export * from './schedule';
export * from './settings';
export * from './tools';
