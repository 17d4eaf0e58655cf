import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text, View } from 'react-native';

import { Overlay } from '@/components/overlay';

function createOverlay(name, children = undefined) {
  return (
    <Overlay key={name} label={name} onClose={() => {}}>
      <Text>{name}</Text>
      {children}
    </Overlay>
  );
}

function presentOverlay(name) {
  jest.useFakeTimers();
  render(<View>{[createOverlay(name)]}</View>);
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
}

function listOverlayNames() {
  return screen.UNSAFE_queryAllByType(Text).map(({ props }) => props.children);
}

afterEach(() => act(() => jest.runOnlyPendingTimers()));

it('shows nested and sibling overlays, in a single modal on iOS', () => {
  presentOverlay('form');
  screen.rerender(<View>{[createOverlay('form', createOverlay('discard')), createOverlay('conflict')]}</View>);
  expect(listOverlayNames()).toEqual(['form', 'discard', 'conflict']);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 3);

  screen.rerender(<View>{[createOverlay('form')]}</View>);
  expect(listOverlayNames()).toEqual(['form']);
  screen.unmount();
});

it('presents a replacing overlay only after the dismissal on iOS', () => {
  presentOverlay('menu');
  screen.rerender(<View>{[createOverlay('rename')]}</View>);
  expect(listOverlayNames()).toEqual(Platform.OS === 'ios' ? [] : ['rename']);

  act(() => jest.runOnlyPendingTimers());
  expect(listOverlayNames()).toEqual(['rename']);
  screen.unmount();
});
