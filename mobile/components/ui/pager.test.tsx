import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';

import { renderScreen } from '@/test/render';
import { dragBy } from '@/test/swipe';

import { Pager } from './pager';
import { Text } from './text';

const named = (count: number, prefix = 'page') =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index}`);

function openStrip(first: string[], firstKey = first[0]) {
  const mounts = jest.fn();
  const strip = { mounts, setItems: (_items: string[]) => {}, show: (_key: string) => {} };

  function Page({ name }) {
    useEffect(() => void mounts(name), [name]);
    return <Text>{name}</Text>;
  }
  function Strip() {
    const [items, setItems] = useState(first);
    const [key, show] = useState(firstKey);
    useEffect(() => void Object.assign(strip, { setItems, show }), []);
    return (
      <Pager
        items={items}
        keyOf={(item) => item}
        index={Math.max(0, items.indexOf(key))}
        onIndexChange={(index) => show(items[index])}
        renderItem={(item) => <Page name={item} />}
      />
    );
  }
  renderScreen(<Strip />);
  return strip;
}

const pages = (includeHiddenElements: boolean) =>
  screen.queryAllByText(/\d$/, { includeHiddenElements }).map((text) => text.props.children);
const expectInView = (name: string) => waitFor(() => expect(pages(false)).toEqual([name]));

it('mounts only the neighbours of the page in view, out of reach', async () => {
  openStrip(named(250), 'page 100');
  await expectInView('page 100');
  await dragBy(-500);
  await dragBy(-500);
  await expectInView('page 102');
  await waitFor(() => expect(pages(true)).toEqual(['page 101', 'page 102', 'page 103']));
});

it('keeps the same page mounted and in view while others come and go', async () => {
  const items = named(10);
  const strip = openStrip(items, 'page 4');
  await expectInView('page 4');
  await dragBy(-500);

  for (const next of [named(20), [...named(3, 'new'), ...items], items.slice(4)]) {
    await act(async () => strip.setItems(next));
    await expectInView('page 5');
  }
  expect(strip.mounts.mock.calls.filter(([name]) => name === 'page 5')).toHaveLength(1);
  await dragBy(-500);
  await expectInView('page 6');
});

it('goes straight to a distant page, and shows a page when its own is gone', async () => {
  const strip = openStrip(named(50), 'page 40');
  await act(async () => strip.show('page 10'));
  await expectInView('page 10');
  expect(strip.mounts).not.toHaveBeenCalledWith('page 25');

  await act(async () => strip.setItems(named(2, 'other')));
  await expectInView('other 0');
});
