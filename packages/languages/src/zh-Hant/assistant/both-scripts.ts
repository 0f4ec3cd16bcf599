// The two share a lexicon. Loaded apart, the bundler would move it into the app's first load.
export { words as simplified } from '../../zh/assistant';
export { words as traditional } from '.';
