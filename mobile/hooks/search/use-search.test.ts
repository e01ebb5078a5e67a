import { act, renderHook } from '@testing-library/react-native';

import { useSearchTerm } from './use-search';

afterEach(() => jest.useRealTimers());

test('a term counts 300 ms after typing stops, and from two characters', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useSearchTerm, { initialProps: '' });
  function termAfter(text: string, ms: number) {
    rerender(text);
    act(() => jest.advanceTimersByTime(ms));
    return result.current;
  }

  expect(termAfter(' t ', 1000)).toBeNull();
  expect(termAfter('ta', 299)).toBeNull();
  expect(termAfter('tar ', 299)).toBeNull();
  expect(termAfter('tar ', 1)).toBe('tar');
  expect(termAfter('t', 0)).toBeNull();
});
