export { type Assistant, type AssistantOptions, createAssistant } from './assistant';
export { type LookUp, type PlaceFinder, placesAmong } from './look-ups';
export { starters } from './reply/suggestions';
export { type DailySummary, dailySummary, type SummaryRequest } from './summary';
