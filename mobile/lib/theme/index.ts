export * from './palette';
export * from './useFormFactor';
