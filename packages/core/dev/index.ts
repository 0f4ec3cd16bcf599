export * from './sample-forecast';
export * from './sample-hours';
