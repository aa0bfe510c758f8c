export * from './ask';
export * from './coach';
export * from './errors';
export * from './paid-call';
export * from './reports';
export * from './review';
export * from './transcribe';
export * from './wallet';
