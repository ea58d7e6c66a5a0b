import type { Activity } from '../../../types/api';

/** Who or what sent a command. The server withholds names from some members. */
export function describeSender({
  source,
  sourceName,
  sentByCaller,
}: Activity): string {
  if (source === 'scenario' || source === 'group') {
    return sourceName ? `By the ${source} “${sourceName}”` : `By a ${source}`;
  }
  return `By ${sentByCaller ? 'you' : (sourceName ?? 'someone else')}`;
}
