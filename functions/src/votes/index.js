export { castVote } from './castVote.js';
