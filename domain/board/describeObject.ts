import type { TFunction } from 'i18next';

import type { BoardObject } from '../../schemas/board';

/** Returns the object's name for screen readers and sheet titles, such as "Home 6 Okafor". */
export function describeObject(t: TFunction, object: BoardObject): string {
  const parts =
    object.kind === 'player'
      ? [t(`board.teams.${object.team}`), object.number]
      : [
          object.kind === 'arrow'
            ? t(`board.arrows.${object.style}`)
            : t(`board.objects.${object.kind}`),
        ];
  return [...parts, object.label].filter((part) => part !== null && part !== undefined).join(' ');
}
