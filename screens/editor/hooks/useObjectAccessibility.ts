import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { moveObjects } from '../../../domain/board/objectEdits';
import { toBoardPoint, type PitchLayout } from '../../../domain/board/pitchLayout';
import { subtractPoints } from '../../../domain/board/points';
import { createSelection } from '../../../state/editor/touchActions';
import { useBoardEdit, useEditorSession } from './useEditor';

/** Offsets are in canvas units. */
const NUDGES = [
  { name: 'up', x: 0, y: -20 },
  { name: 'down', x: 0, y: 20 },
  { name: 'left', x: -20, y: 0 },
  { name: 'right', x: 20, y: 0 },
] as const;

/** Lets a screen reader select an object and move it in steps. */
export function useObjectAccessibility(
  layout: PitchLayout,
): (objectId: string) => AccessibilityProps {
  const { t } = useTranslation();
  const session = useEditorSession();
  const editBoard = useBoardEdit();
  return useCallback(
    (objectId) => ({
      accessibilityActions: [
        { name: 'activate' },
        ...NUDGES.map(({ name }) => ({ name, label: t(`editor.nudge.${name}`) })),
      ],
      onAccessibilityAction({ nativeEvent }) {
        const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName);
        if (!nudge) return session.setState({ selection: createSelection([objectId]) });
        const offset = subtractPoints(
          toBoardPoint(layout, nudge),
          toBoardPoint(layout, { x: 0, y: 0 }),
        );
        editBoard((board, frameIndex) => moveObjects(board, frameIndex, [objectId], offset));
      },
    }),
    [t, session, editBoard, layout],
  );
}
