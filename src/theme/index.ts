export * from './metrics';
export * from './skies';
export * from './themes';
export * from './typography';
export * from './useTheme';
