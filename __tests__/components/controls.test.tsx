import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  Button,
  OptionSheet,
  SegmentedControl,
  TextField,
  Toggle,
} from '../../src/components/common';

const SPEED_OPTIONS = [1, 2, 3].map(value => ({ value, label: `${value}` }));

describe('Button', () => {
  test('ignores a second press while the first is in progress', () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    render(<Button label="Save" onPress={onPress} />);

    fireEvent.press(screen.getByText('Save'));
    fireEvent.press(screen.getByText('Save'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts a press after the previous one has finished', async () => {
    const result = Promise.resolve();
    const onPress = jest.fn(() => result);
    render(<Button label="Save" onPress={onPress} />);
    fireEvent.press(screen.getByText('Save'));
    await result;

    fireEvent.press(screen.getByText('Save'));

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('ignores a press while loading', () => {
    const onPress = jest.fn();
    render(<Button label="Save" loading onPress={onPress} />);

    fireEvent.press(screen.getByText('Save'));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('SegmentedControl with a pending value', () => {
  beforeEach(() => {
    render(
      <SegmentedControl
        label="Fan speed"
        options={SPEED_OPTIONS}
        value={1}
        pendingValue={3}
        onChange={jest.fn()}
      />,
    );
  });

  test('keeps the confirmed value checked', () => {
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('1');
  });

  test('marks the requested value as busy', () => {
    expect(screen.getByRole('radio', { busy: true })).toHaveTextContent('3');
  });
});

test('Toggle requests the opposite of its value', () => {
  const onChange = jest.fn();
  render(<Toggle label="Power" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Power' }));

  expect(onChange).toHaveBeenCalledWith(false);
});

describe('TextField', () => {
  test('announces its error', () => {
    render(<TextField label="Name" error="Enter a name" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });

  test('reveals a password on request', () => {
    render(<TextField label="Password" secureTextEntry />);

    fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});

describe('OptionSheet', () => {
  function renderSheet() {
    const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
    render(
      <OptionSheet
        visible
        title="Speed"
        options={SPEED_OPTIONS}
        {...handlers}
      />,
    );
    return handlers;
  }

  test('reports the pressed option', () => {
    const { onSelect } = renderSheet();

    fireEvent.press(screen.getByRole('radio', { name: '2' }));

    expect(onSelect).toHaveBeenCalledWith(2);
  });

  test('closes on the Android back button', () => {
    const { onClose } = renderSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalled();
  });
});
