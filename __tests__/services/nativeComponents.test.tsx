import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeTimePicker } from '../../src/services/native/NativeTimePicker';
import { NativeWebView } from '../../src/services/native/NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-date-picker', () => 'DatePicker');

describe('NativeWebView', () => {
  function renderWebView(url: string) {
    render(
      <NativeWebView url={url} onLoadEnd={jest.fn()} onError={jest.fn()} />,
    );
    return screen.root.props;
  }

  test.each([
    ['https://shop.test/filter', true],
    ['about:blank', true],
    ['http://shop.test/filter', false],
    ['file:///data/app', false],
    ['intent://shop.test/#https://', false],
  ])('navigation to %s is allowed: %s', (url, expectedResult) => {
    const { onShouldStartLoadWithRequest } = renderWebView('https://shop.test');

    expect(onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
  });

  test('an http address is not loaded as the first page', () => {
    const { source } = renderWebView('http://shop.test');

    expect(source).toEqual({ uri: 'about:blank' });
  });
});

describe('NativeTimePicker', () => {
  function renderTimePicker(value: string) {
    const onChange = jest.fn();
    render(
      <NativeTimePicker
        value={value}
        onChange={onChange}
        colorScheme="light"
        accessibilityLabel="Time"
      />,
    );
    return onChange;
  }

  test('shows the value as a local time', () => {
    renderTimePicker('02:30');

    expect(screen.root.props.date.toTimeString()).toMatch(/^02:30/);
  });

  test('reports a change as HH:mm', () => {
    const onChange = renderTimePicker('02:30');

    fireEvent(screen.root, 'dateChange', new Date(2020, 0, 15, 19, 5));

    expect(onChange).toHaveBeenCalledWith('19:05');
  });
});
