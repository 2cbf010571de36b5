export * from './common';
export * from './home';
export * from './schedule';
export * from './settings';
export * from './systemSurfaces';
export * from './tools';
