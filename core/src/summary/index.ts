export { CONDITIONS, iconOf } from './conditions';
export type { Condition } from './conditions';
export { EMOJI_PALETTE } from './emoji';
export { endOfDay } from './hours';
export { isPartialDay, summarizeDay } from './summarize-day';
export { isGeneratedDescription } from './description/grammar';
