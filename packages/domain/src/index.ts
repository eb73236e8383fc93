export * from './calendar/days';
