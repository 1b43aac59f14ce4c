export * from './palette';
export * from './styles';
export * from './useFormFactor';
