export * from './AppearanceProvider';
export * from './ServicesContext';
