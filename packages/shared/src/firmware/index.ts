export * from './mcubootImage';
export * from './versions';
