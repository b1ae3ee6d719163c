export type Signal = 'success' | 'warning' | 'error';
