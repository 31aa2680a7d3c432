import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

import '@/i18n/i18n';
import { StoresProvider } from '@/stores/StoresContext';
import { launchStores } from '@tests/support/launchStores';
import { pressButton } from '@tests/support/renderApp';

import { AppThemeProvider } from '../AppThemeProvider';
import { BookmarkButton } from './BookmarkButton';

test('a bookmark re-renders only its own button', async () => {
  const app = await launchStores();
  const { tree } = await app.openContent({ people: { ada: {}, tam: {} } });
  const renderedXrefs = new Set<string>();
  await render(
    <StoresProvider stores={app.stores} services={app.services}>
      <AppThemeProvider>
        {tree.people.map((person) => (
          <Profiler key={person.xref} id={person.xref} onRender={(id) => renderedXrefs.add(id)}>
            <BookmarkButton person={person} outlineColor="caption" />
          </Profiler>
        ))}
      </AppThemeProvider>
    </StoresProvider>,
  );
  renderedXrefs.clear();

  await pressButton('Bookmark ada Test');

  expect([...renderedXrefs]).toEqual(['@ada@']);
});
