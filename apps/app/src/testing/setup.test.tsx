import { once } from 'node:events';
import { createServer } from 'node:http';
import { Stack } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import { useEffect, useState } from 'react';
import { GestureRoot } from '@/ui/GestureRoot';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { swipe } from './swipe';

test('a route can be rendered, reach a real server and be swiped', async () => {
  const server = createServer((_request, response) => response.end('From the server')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const onSwipe = jest.fn();

  function Home() {
    const [text, setText] = useState('');
    useEffect(() => {
      fetch(`http://127.0.0.1:${server.address().port}`).then(async (response) =>
        setText(await response.text()),
      );
    }, []);

    return (
      <Screen title="Home">
        <ListRow swipe={{ left: { icon: 'calendar', label: 'Due date', onSwipe } }}>
          <Text>{text}</Text>
        </ListRow>
      </Screen>
    );
  }

  const Layout = () => (
    <GestureRoot>
      <Stack />
    </GestureRoot>
  );

  try {
    renderRouter({ _layout: Layout, index: Home });
    jest.useRealTimers();
    await swipe(await screen.findByText('From the server', {}, { timeout: 20_000 }), 'left');
  } finally {
    server.close();
  }

  expect(onSwipe).toHaveBeenCalledTimes(1);
});
