export * from './contentColor';
export * from './createStyleHook';
export * from './themes';
export * from './tokens';
export * from './useTheme';
