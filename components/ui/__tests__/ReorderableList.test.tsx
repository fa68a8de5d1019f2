import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';

import { dragRow } from '../../../dev/testing/dragRow';
import { createI18n } from '../../../locales/createI18n';
import { ReorderableList } from '../ReorderableList';

const onMove = jest.fn();

beforeEach(async () => {
  onMove.mockClear();
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={createI18n('en')}>
        <ReorderableList
          items={['A', 'B', 'C']}
          getKey={(item) => item}
          getName={(item) => item}
          renderItem={({ handle }) => handle}
          onMove={onMove}
        />
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
});

it('reports the indexes of a drop', async () => {
  await dragRow('A', 120);
  expect(onMove.mock.calls).toEqual([[0, 2]]);
});

it('reports nothing for a cancelled drag', async () => {
  await dragRow('A', 120, State.CANCELLED);
  expect(onMove).not.toHaveBeenCalled();
});

it('offers the first row no moveUp action', () => {
  expect(screen.getByLabelText('Reorder A').props.accessibilityActions).toEqual([
    { name: 'moveDown', label: 'Move down' },
  ]);
});

it('reports the indexes of a screen-reader move', () => {
  fireEvent(screen.getByLabelText('Reorder C'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  expect(onMove.mock.calls).toEqual([[2, 1]]);
});
